import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const fontAssets = {
  [fontFamilies.regular]: require('@tamagui/font-inter/otf/Inter-Regular.otf') as number,
  [fontFamilies.semibold]: require('@tamagui/font-inter/otf/Inter-SemiBold.otf') as number,
  [fontFamilies.bold]: require('@tamagui/font-inter/otf/Inter-Bold.otf') as number,
};

export const typography = {
  timer: { fontFamily: fontFamilies.bold, fontSize: 52, lineHeight: 60, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  transcript: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  excerpt: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  plate: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.7 },
  plateInput: { fontFamily: fontFamilies.bold, fontSize: 24, letterSpacing: 2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
