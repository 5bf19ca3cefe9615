import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, radius, sizes, spacing, useLayout, useTheme } from '../../theme';
import { FocusHeading } from '../accessibility/FocusScope';
import { FormScrollView } from '../FormScrollView';
import { IconButton } from '../IconButton';

export interface DialogFrameProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible above the keyboard while `children` scroll. */
  footer?: ReactNode;
  /** Pass false when `children` hold a virtualized list. */
  isScrollable?: boolean;
}

export function DialogFrame({
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
}: DialogFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { isShort } = useLayout();

  // In a short window, pinned bars would leave no room for a field above the keyboard.
  const areBarsPinned = !isShort || !isScrollable;
  const titleBar = (
    <View style={styles.titleRow}>
      <FocusHeading
        variant="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </FocusHeading>
      <IconButton icon="close" label={t('close')} onPress={onClose} />
    </View>
  );
  const footerBar = footer ? <View style={styles.footer}>{footer}</View> : null;

  return (
    <SafeAreaView pointerEvents="box-none" style={styles.container}>
      <View
        role="dialog"
        aria-label={title}
        style={[
          styles.dialog,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            boxShadow: shadows.overlay,
          },
        ]}
      >
        {areBarsPinned && titleBar}
        {isScrollable ? (
          <FormScrollView alwaysBounceVertical={false}>
            {!areBarsPinned && titleBar}
            <View style={styles.body}>{children}</View>
            {!areBarsPinned && footerBar}
          </FormScrollView>
        ) : (
          <View style={[styles.body, styles.shrinkable]}>{children}</View>
        )}
        {areBarsPinned && footerBar}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.formWidth,
    paddingBottom: spacing.xxl,
    borderRadius: radius.dialog,
    borderWidth: 1,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingTop: spacing.lg,
    paddingLeft: spacing.xxl,
  },
  title: { flex: 1 },
  body: { gap: spacing.lg, paddingHorizontal: spacing.xxl },
  shrinkable: { flexShrink: 1 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingTop: spacing.xl },
});
