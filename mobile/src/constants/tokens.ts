export const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#CBD5E1',
  segmentTrack: '#E8EDF4',
  segmentSelected: '#FFFFFF',
  text: '#0F172A',
  textMuted: '#5B6B82',
  primary: '#0057FF',
  onPrimary: '#FFFFFF',
  link: '#0057FF',
  info: '#1D4ED8',
  infoTint: '#E3EDFF',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#A34A06',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE9E9',
  accent: '#6D28D9',
  accentTint: '#EDE9FE',
  neutral: '#475569',
  neutralTint: '#E8EDF4',
  // Fills for marks, bars and badges. Only dangerFill has enough contrast to carry text.
  successFill: '#10B981',
  warningFill: '#F59E0B',
  dangerFill: '#DC2626',
  accentFill: '#8B5CF6',
  neutralFill: '#94A3B8',
  wave: '#00C6FF',
  onPrimaryTint: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B1220',
  surface: '#151F32',
  surfaceMuted: '#1E293B',
  border: '#26344B',
  inputBorder: '#3B4C68',
  segmentTrack: '#1E293B',
  segmentSelected: '#31415C',
  text: '#F1F5F9',
  textMuted: '#9AA9BF',
  primary: '#2563EB',
  link: '#7FB0FF',
  info: '#93C5FD',
  infoTint: '#172C55',
  success: '#6EE7B7',
  successTint: '#0C3530',
  warning: '#FCD34D',
  warningTint: '#3A2C10',
  danger: '#FCA5A5',
  dangerTint: '#421A20',
  accent: '#C4B5FD',
  accentTint: '#2C2153',
  neutral: '#CBD5E1',
  neutralTint: '#26344B',
  scrim: 'rgba(2, 6, 15, 0.7)',
};

/** A color that has a matching `${tone}Tint` background. */
export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

export const GRADIENTS = {
  header: ['#003DBF', '#0057FF', '#0072E5'],
  blue: ['#2563EB', '#1D4ED8'],
  green: ['#058760', '#046C4E'],
  purple: ['#7C3AED', '#6D28D9'],
} as const;

/** Android selects a custom font's weight by family name, not by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 32 },
  figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 19, lineHeight: 26 },
  section: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  action: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 21 },
  numeral: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 19 },
  tag: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 18 },
  micro: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 15 },
};

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 6px 16px rgba(0, 87, 255, 0.35)' },
  toast: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.2)' },
};
