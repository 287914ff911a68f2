export const COLORS = {
  light: {
    background: '#F6F5F7',
    surface: '#FFFFFF',
    surfaceMuted: '#EEECF0',
    border: '#E3E0E6',
    borderStrong: '#8C8592',
    text: '#1B171D',
    textSecondary: '#5E5763',
    primary: '#9B2239',
    primaryFill: '#9B2239',
    primarySoft: '#FAECEF',
    onPrimary: '#FFFFFF',
    success: '#13684A',
    successSoft: '#E5F4EC',
    info: '#1C5799',
    infoSoft: '#E8F1FB',
    warning: '#754B00',
    warningSoft: '#FFF4DA',
    danger: '#B9330B',
    dangerSoft: '#FDEEE8',
  },
  dark: {
    background: '#121114',
    surface: '#1D1B20',
    surfaceMuted: '#2A272E',
    border: '#322F37',
    borderStrong: '#7D7684',
    text: '#F4F1F6',
    textSecondary: '#B5AEBB',
    primary: '#FF9FB0',
    primaryFill: '#B92C49',
    primarySoft: '#3B1B24',
    onPrimary: '#FFFFFF',
    success: '#74D6A8',
    successSoft: '#143025',
    info: '#94C1F5',
    infoSoft: '#17293F',
    warning: '#F0C76C',
    warningSoft: '#33290F',
    danger: '#FFA184',
    dangerSoft: '#3C1E14',
  },
};

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.52)';

/** The COLORS keys of each tinted badge, notice and icon circle. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { badge: 6, input: 10, card: 12, button: 12, fab: 14, sheet: 20, chip: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Limits the font scale of text in a bar, which cannot scroll or grow far. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** The serif variants stop growing at 30 to 50 points, so that a medicine's name fits on one line. */
export const MAX_FONT_SCALE_BY_VARIANT = { brand: 1.4, display: 1.4, title: 1.5, cardTitle: 1.7 };

export const FONTS = {
  serif: 'SourceSerif4_600SemiBold',
  regular: 'IBMPlexSans_400Regular',
  semiBold: 'IBMPlexSans_600SemiBold',
};

export const TYPOGRAPHY = {
  brand: { fontFamily: FONTS.serif, fontSize: 36, lineHeight: 44 },
  display: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.serif, fontSize: 23, lineHeight: 29 },
  cardTitle: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 23 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
};
