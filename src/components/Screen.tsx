import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useReducer, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useLayout, useTheme } from '../theme';
import { FormScrollView } from './FormScrollView';
import { OfflineBanner } from './OfflineBanner';
import { PaneHeader, type PaneHeaderProps } from './PaneHeader';
import { FloatingPaneContext } from './SidePane';
import { SurfaceContext } from './SurfaceContext';
import { useRefreshControl } from './useRefreshControl';

/** True for the first screen of a tab, which has the app bar above it and no back button. */
export const TabRootContext = createContext(false);

/** Shown below the offline banner of every screen. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends Pick<
  PaneHeaderProps,
  'subtitle' | 'titleAccessory' | 'actions' | 'onBack'
> {
  /** Without a title there is no title bar. */
  title?: string;
  /** A bar of the screen's own, above the offline banner. */
  header?: ReactNode;
  /** A SidePane, which spans the height of the title and the content. */
  pane?: ReactNode;
  /** Centers the title and the content in a column of this width. */
  maxWidth?: number;
  /** Puts `children` in a padded scroll view. Otherwise they fill the screen with no padding. */
  isScrollable?: boolean;
  /** Pull to refresh, for a scrollable screen. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The frame of every route: safe areas, keyboard avoidance, title and offline banner. */
export function Screen({
  title,
  header,
  pane,
  maxWidth,
  isScrollable = false,
  onRefresh,
  onBack,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { isCompact, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isTabRoot = use(TabRootContext);
  const banner = use(ScreenBannerContext);
  const refreshControl = useRefreshControl(onRefresh);
  const screenRef = useRef<View>(null);
  // KeyboardAvoidingView's `automaticOffset` measures the native view, and so fails for a screen
  // that is laid out while detached: during a push, or on rotation in a hidden tab.
  const [windowOffset, setWindowOffset] = useState(0);
  const [floatingPaneCount, addFloatingPaneCount] = useReducer(
    (count: number, increment: number) => count + increment,
    0,
  );

  const goBack = onBack ?? (isTabRoot ? undefined : () => navigation?.goBack());
  const hasTitleBar = title !== undefined && isCompact && !isTabRoot;
  const hasLargeTitle = title !== undefined && !hasTitleBar;
  const barColor = hasTitleBar || header ? 'surface' : 'background';
  const columnStyle = maxWidth !== undefined && [
    styles.column,
    { maxWidth: maxWidth + 2 * gutter },
  ];
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View
      ref={screenRef}
      testID="screen"
      onLayout={() => screenRef.current?.measureInWindow((_x, y) => setWindowOffset(y))}
      style={[styles.fill, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      <View style={[sideInsets, { backgroundColor: colors[barColor], paddingTop: insets.top }]}>
        <SurfaceContext value={barColor}>
          {header}
          {hasTitleBar && (
            <PaneHeader
              {...headerProps}
              title={title}
              titleVariant={headerProps.subtitle ? 'bodyStrong' : 'section'}
              onBack={goBack}
            />
          )}
        </SurfaceContext>
      </View>
      <OfflineBanner />
      {banner}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={[styles.fill, sideInsets]}
      >
        <View style={styles.panes}>
          <View aria-hidden={floatingPaneCount > 0} collapsable={false} style={styles.fill}>
            {hasLargeTitle && (
              <PaneHeader
                {...headerProps}
                title={title}
                titleVariant="title"
                onBack={goBack}
                style={[
                  styles.largeTitle,
                  columnStyle,
                  { paddingLeft: gutter, paddingRight: gutter },
                ]}
              />
            )}
            {isScrollable ? (
              <FormScrollView
                refreshControl={refreshControl}
                contentContainerStyle={[
                  styles.scrollContent,
                  columnStyle,
                  { padding: gutter, paddingTop: hasLargeTitle ? 0 : gutter },
                ]}
              >
                {children}
              </FormScrollView>
            ) : (
              <View style={[styles.fill, columnStyle]}>{children}</View>
            )}
          </View>
          <FloatingPaneContext value={addFloatingPaneCount}>{pane}</FloatingPaneContext>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  column: { alignSelf: 'center', width: '100%' },
  largeTitle: { minHeight: 68, borderBottomWidth: 0 },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
});
