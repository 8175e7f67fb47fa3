export const lightColors = {
  background: '#F4F8F9',
  surface: '#FFFFFF',
  surfaceMuted: '#EAF2F4',
  text: '#14242A',
  textSecondary: '#4C636C',
  primary: '#0B6673',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9EDF0',
  danger: '#B92A1B',
  dangerContainer: '#FCEAE8',
  warning: '#8A5300',
  warningContainer: '#FDF1DC',
  success: '#17703F',
  successContainer: '#E3F5EA',
  outline: '#738A92',
  divider: '#E1EBED',
  buttonBorder: '#E1EBED',
  mapLand: '#E6EEEE',
  mapRoad: '#FFFFFF',
  mapPark: '#D3E8D8',
  mapWater: '#C4E0EA',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0C171A',
  surface: '#152428',
  surfaceMuted: '#1D3036',
  text: '#E8F1F3',
  textSecondary: '#A3B8BF',
  primary: '#6CCBD9',
  onPrimary: '#04262B',
  primaryContainer: '#123E45',
  danger: '#FF9C90',
  dangerContainer: '#47201B',
  warning: '#F5BE62',
  warningContainer: '#3F2F10',
  success: '#7BD7A1',
  successContainer: '#143624',
  outline: '#6B848C',
  divider: '#243A40',
  buttonBorder: '#47616A',
  mapLand: '#1A2B30',
  mapRoad: '#31484F',
  mapPark: '#1A382D',
  mapWater: '#123A48',
};

/** Colors of things that look the same in both themes. */
export const fixedColors = {
  brand: '#0B6673',
  brandAccent: '#F5BE62',
  white: '#FFFFFF',
  black: '#000000',
  plateText: '#14242A',
  userPosition: '#2B7DE9',
  scrim: 'rgba(4, 16, 19, 0.6)',
};

export const vehicleColors = {
  white: '#FFFFFF',
  silver: '#C4CACE',
  grey: '#6C767B',
  black: '#1B1F22',
  blue: '#2B5CA8',
  red: '#C4392B',
  green: '#2F7D4B',
  yellow: '#E9C43B',
  orange: '#E67E22',
  brown: '#7A5234',
};

/** Foreground and background pairs for pills, notices and circled icons. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
