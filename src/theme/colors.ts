/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export const darkColors = {
  background: '#191919',
  surface: '#232323',
  card: '#2A2A2A',
  cardBorder: '#2A2A2A',
  border: '#3C3C3C',
  divider: '#303030',
  /** Separates rows inside a card, where `divider` has too little contrast. */
  cardDivider: '#383838',
  /** Icon tiles, tracks and skeletons. */
  fill: '#3C3C3C',
  selectedSegment: '#3C3C3C',
  text: '#FFFFFF',
  textBody: '#E0E0E0',
  textMuted: '#A9A9A9',
  accent: '#EB5F1C',
  accentFill: '#CE4A0B',
  accentText: '#FF8547',
  accentTint: '#EB5F1C26',
  onAccent: '#FFFFFF',
  success: '#4CC785',
  warning: '#F2C230',
  danger: '#FF8080',
  dangerFill: '#B82323',
  info: '#74B2FF',
  backdrop: '#000000',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...darkColors,
  background: '#F5F4F2',
  surface: '#FFFFFF',
  card: '#FFFFFF',
  cardBorder: '#E7E4E0',
  border: '#D9D6D1',
  divider: '#E7E4E0',
  cardDivider: '#E7E4E0',
  fill: '#E2DFDA',
  selectedSegment: '#FFFFFF',
  text: '#191919',
  textBody: '#33312E',
  textMuted: '#63605C',
  accentText: '#B03F09',
  success: '#1A6E3E',
  warning: '#7D5800',
  danger: '#B82323',
  info: '#1B5AB5',
};

/** The logo's and the illustrations' colors, the same in both themes. */
export const brandColors = {
  orange: '#EB5F1C',
  darkOrange: '#CE4A0B',
  rust: '#8F3308',
  cream: '#FFE9DC',
  peach: '#FFC4A1',
  brown: '#3A1A0A',
  charcoal: '#191919',
  green: '#4CC785',
  yellow: '#F2C230',
  blue: '#74B2FF',
};

/** Each has a contrast of at least 4.5:1 with white initials. */
export const avatarColors = [
  '#7A4FD0',
  '#9A5B13',
  '#4F5BC4',
  '#1F7A55',
  '#B5402F',
  '#0F7585',
  '#1F6FC5',
  '#5F7216',
  '#993FA8',
  '#556580',
  '#B23A6B',
];
