// One family per weight: Android ignores `fontWeight` for fonts that are bundled as assets.
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

export const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

export const textVariants = {
  display: { fontFamily: fonts.extraBold, fontSize: 84, lineHeight: 88, letterSpacing: -4 },
  statLarge: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 46, letterSpacing: -1.6 },
  stat: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -1 },
  headline: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 35, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 29, letterSpacing: -0.6 },
  section: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};
