export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 6, control: 10, card: 14, dialog: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  headerHeight: 60,
  railWidth: 80,
  formWidth: 480,
  /** The maximum width of a sheet or a popover. */
  pickerWidth: 560,
  pageWidth: 680,
  listWidth: 720,
  /** The bottom padding that lets a list scroll clear of the floating action button. */
  floatingButtonClearance: 96,
} as const;

/** Animation durations in milliseconds. */
export const durations = { fast: 150, normal: 220 } as const;
