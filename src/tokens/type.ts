export const fonts = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  semibold: 'SpaceGrotesk_600SemiBold',
} as const;

export const textStyles = {
  figure: {
    fontFamily: fonts.medium,
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -1.8,
  },
  headline: { fontFamily: fonts.semibold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 25 },
  name: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  action: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  actionSmall: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
} as const;

export type TextKind = keyof typeof textStyles;
