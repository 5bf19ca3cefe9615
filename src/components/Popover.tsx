import { useLayoutEffect, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing, useLayout, useTheme } from '../theme';
import { HiddenFocusHeading } from './accessibility/FocusScope';
import { getPopoverPosition } from './overlay/getPopoverPosition';
import { Overlay } from './overlay/Overlay';
import { Sheet } from './Sheet';

const WINDOW_MARGIN = spacing.sm;

export interface PopoverProps {
  isVisible?: boolean;
  /** The control that opened the popover. Without one the popover is centered. */
  anchorRef?: RefObject<View | null>;
  /** The sheet's title, and the popover's accessible name. */
  title?: string;
  /** At the default text size. */
  width?: number;
  onClose: () => void;
  children: ReactNode;
}

/** Opens by its control, or as a bottom sheet when compact. `children` bring their own padding. */
export function Popover({ isVisible = true, ...props }: PopoverProps): ReactNode {
  const { isCompact } = useLayout();
  if (!isVisible) return null;
  if (isCompact)
    return (
      <Sheet title={props.title} onClose={props.onClose}>
        {props.children}
      </Sheet>
    );
  return (
    <Overlay backdropOpacity={0.15} onClose={props.onClose}>
      <PopoverFrame {...props} />
    </Overlay>
  );
}

function PopoverFrame({
  anchorRef,
  title,
  width: baseWidth = 300,
  children,
}: PopoverProps): ReactNode {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { fontScale } = useLayout();
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  const [height, setHeight] = useState(0);
  // The keyboard shrinks the container.
  const [containerHeight, setContainerHeight] = useState(windowSize.height);

  // After a rotation, the anchor is in its new position only once the container has been laid out.
  useLayoutEffect(() => {
    anchorRef?.current?.measureInWindow((x, y, anchorWidth, anchorHeight) =>
      setAnchor({ x, y, width: anchorWidth, height: anchorHeight }),
    );
  }, [anchorRef, windowSize.width, containerHeight]);

  const bounds = {
    x: insets.left + WINDOW_MARGIN,
    y: insets.top + WINDOW_MARGIN,
    width: windowSize.width - insets.left - insets.right - 2 * WINDOW_MARGIN,
    height: containerHeight - insets.top - insets.bottom - 2 * WINDOW_MARGIN,
  };
  const width = Math.min(baseWidth * fontScale, sizes.pickerWidth);

  return (
    <View
      style={styles.container}
      onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
    >
      <View
        role="dialog"
        aria-label={title}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[
          styles.popover,
          getPopoverPosition(anchor, { width, height }, bounds),
          { width, maxHeight: bounds.height },
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            boxShadow: shadows.overlay,
          },
        ]}
      >
        <HiddenFocusHeading title={title ?? t('menu')} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  popover: { position: 'absolute', borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
});
