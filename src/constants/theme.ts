export const colors = {
  canvas: '#0B0D0D',
  card: '#151919',
  raised: '#1F2524',
  border: '#303837',
  backdrop: 'rgba(4, 6, 6, 0.72)',
  transparent: 'transparent',

  textMain: '#F6F4EE',
  textSecondary: '#A3ADAA',
  textSecondaryOnImage: '#C3CAC7',
  textMuted: '#87918E',
  textError: '#FF8F86',
  /** Text and icons on an accent, warning or danger fill. */
  textOnFill: '#0B0D0D',

  accent: '#8FC4AA',
  warning: '#FFC933',
  danger: '#FF4D40',

  /** Opaque, dark tints that carry light text. */
  accentSurface: '#1F2E28',
  warningSurface: '#302812',
  dangerSurface: '#3A1310',

  /** The gauge's light form, used when the chosen text colour is dark. */
  lightCard: '#FBFAF6',
  lightWarningSurface: '#FFE9A6',
  textSecondaryOnLight: '#454F4C',
  accentOnLight: '#2C7355',
  warningOnLight: '#D99100',

  rollSeries: '#8FC4AA',
  pitchSeries: '#8DB8F2',
  defaultVehicle: '#D9824A',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  gloveTarget: 58,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  maxContentWidth: 640,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

/** Each weight is its own family, because Android cannot select a weight of a loaded font. */
export const fonts = {
  regular: 'Barlow_400Regular',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  numeric: 'BarlowSemiCondensed_600SemiBold',
} as const;

const numericFont = { fontFamily: fonts.numeric, fontVariant: ['tabular-nums' as const] };
const labelFont = { fontFamily: fonts.bold, textTransform: 'uppercase' as const };

export const typography = {
  screenTitle: { fontFamily: fonts.bold, fontSize: 24 },
  title: { fontFamily: fonts.bold, fontSize: 20 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18 },
  control: { fontFamily: fonts.semiBold, fontSize: 16 },
  controlSmall: { fontFamily: fonts.semiBold, fontSize: 14 },
  paragraph: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  hint: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { ...labelFont, fontSize: 12, letterSpacing: 1 },
  labelSmall: { ...labelFont, fontSize: 10, letterSpacing: 0.8 },
  numberDisplay: { ...numericFont, fontSize: 64 },
  numberLarge: { ...numericFont, fontSize: 32 },
  number: { ...numericFont, fontSize: 22 },
  numberSmall: { ...numericFont, fontSize: 16 },
  numberCell: { ...numericFont, fontSize: 14 },
  numberCaption: { ...numericFont, fontSize: 12 },
} as const;

export type TypographyVariant = keyof typeof typography;
