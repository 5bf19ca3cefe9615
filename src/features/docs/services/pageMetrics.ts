/** The measures that the native page view and the editor's style sheet share. */
// The editor's WebView bundles this module, so it avoids the theme's index and its stores.
import { sizes, spacing } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';

export const HEADING_VARIANTS = { 1: 'title', 2: 'heading', 3: 'section' } as const;

export const pageMetrics = {
  horizontalPadding: spacing.xl,
  topPadding: spacing.xxxl,
  bottomPadding: 64,
  blockGap: spacing.md,
  headingGap: spacing.xxl,
  listGap: spacing.xs,
  markerWidth: spacing.xxxl,
  markerGap: spacing.sm,
  /** Centers an item's first line on its checkbox's touch target. */
  taskItemPadding: (sizes.touchTarget - typography.page.lineHeight) / 2,
  quoteBorderWidth: 3,
  quotePadding: spacing.lg,
  codeFontSize: 14.5,
  codeLineHeight: 22,
  codePadding: spacing.lg,
  rulePadding: spacing.md,
} as const;
