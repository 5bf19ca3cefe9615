import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText, useLayout, useTheme } from '../theme';
import { ContentThemeProvider } from '../theme/ThemeContext';

const SIDEBAR_WIDTH = 272;
const LARGE_TEXT_SIDEBAR_WIDTH = 320;

/** Shows `list` beside `detail`, or `list` alone when the layout is compact. */
export function SplitLayout({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const { colors, contentColors } = useTheme();
  const { isCompact } = useLayout();
  const width = useIsLargeText() ? LARGE_TEXT_SIDEBAR_WIDTH : SIDEBAR_WIDTH;
  return (
    <View style={styles.row}>
      <View
        style={
          isCompact ? styles.fill : [styles.sidebar, { width, borderRightColor: colors.divider }]
        }
      >
        {list}
      </View>
      {!isCompact && (
        <View style={[styles.fill, { backgroundColor: contentColors.background }]}>
          <ContentThemeProvider>{detail}</ContentThemeProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sidebar: { borderRightWidth: 1 },
});
