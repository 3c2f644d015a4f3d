export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  reading: {
    fontFamily: FONTS.bold,
    fontSize: 64,
    lineHeight: 76,
    fontVariant: ['tabular-nums'],
  },
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
  screenTitle: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  sheetTitle: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  tabSelected: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};

/** How far text in bars that do not scroll grows with the system text size. */
export const MAX_BAR_FONT_SCALE = 1.2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = {
  input: 8,
  card: 12,
  sheet: 20,
  homeHeader: 24,
  round: 999,
};

export const SIZES = {
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
  iconLarge: 36,
  badge: 44,
  badgeLarge: 72,
  touchTarget: 48,
  control: 52,
  header: 56,
  floatingButton: 56,
};

export const OPACITY = { pressed: 0.6, disabled: 0.4 };
