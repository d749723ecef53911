export const colors = {
  pageTop: '#FDFBF5',
  pageBottom: '#F5EFE0',
  pageDisc: 'rgba(255, 213, 0, 0.11)',
  card: '#FFFDF7',
  cardSelected: '#FFFBEA',
  cardDark: '#1C1C1E',
  white: '#FFFFFF',
  black: '#000000',
  accent: '#FFD500',
  accentEdge: '#D9A000',
  accentTint: '#FFF6D6',
  accentText: '#7A5A00',
  text: '#1C1C1E',
  textSecondary: '#484742',
  textMuted: '#66645C',
  textMutedOnDark: '#CFCBBE',
  error: '#B22921',
  success: '#256B25',
  divider: '#EFE8D6',
  dividerOnDark: '#3A3A3C',
  buttonOutline: '#E2D8BE',
  fieldOutline: '#8C8672',
  disabled: '#EFECE1',
  backdrop: 'rgba(20, 15, 5, 0.4)',
  photoOverlay: 'rgba(28, 28, 30, 0.78)',
  transparent: 'rgba(0, 0, 0, 0)',
} as const;

export type ColorName = keyof typeof colors;

/** Fill and text pairs for chips, notices and icon tiles. */
export const tones = {
  info: { fill: '#DCE6F5', text: '#2A538A' },
  teal: { fill: '#D6EDF3', text: '#1A6275' },
  warning: { fill: '#FBE6C2', text: '#7F5008' },
  success: { fill: '#DCEEDC', text: '#256B25' },
  danger: { fill: '#FAD9D2', text: '#A82C1C' },
  neutral: { fill: colors.disabled, text: colors.textSecondary },
  tint: { fill: colors.accentTint, text: colors.accentText },
  accent: { fill: colors.accent, text: colors.text },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { field: 12, button: 14, card: 20, sheet: 28, round: 999 } as const;

export const sizes = { gutter: spacing.xl, touchTarget: 44, control: 52, icon: 20 } as const;

export const shadows = {
  card: '0px 6px 18px rgba(140, 122, 75, 0.09)',
  accent: '0px 4px 10px rgba(217, 160, 0, 0.25)',
} as const;

export const fontFamilies = {
  500: 'PlusJakartaSans_500Medium',
  700: 'PlusJakartaSans_700Bold',
  800: 'PlusJakartaSans_800ExtraBold',
} as const;

export const typography = {
  hero: { fontSize: 58, lineHeight: 66, weight: 800, letterSpacing: -1.5 },
  title: { fontSize: 28, lineHeight: 36, weight: 800, letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 30, weight: 800, letterSpacing: -0.4 },
  section: { fontSize: 18, lineHeight: 26, weight: 700, letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 22, weight: 700, letterSpacing: 0 },
  bodyStrong: { fontSize: 15, lineHeight: 22, weight: 700, letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 22, weight: 500, letterSpacing: 0 },
  detailStrong: { fontSize: 13, lineHeight: 19, weight: 700, letterSpacing: 0 },
  detail: { fontSize: 13, lineHeight: 19, weight: 500, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 17, weight: 700, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof typography;
