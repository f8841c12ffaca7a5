const LIGHT_THEME = {
  isDark: false,
  colors: {
    background: '#f8fafc',
    surface: '#ffffff',
    border: '#e5e7eb',
    controlBorder: '#cbd5e1',
    scrim: 'rgba(15, 23, 42, 0.5)',
    text: '#111827',
    secondaryText: '#4b5563',
    placeholder: '#6b7280',
    primary: '#1d4ed8',
    onPrimary: '#ffffff',
    primaryBorder: '#93c5fd',
    chartBar: '#bfdbfe',
    campaign: '#1d4ed8',
    sponsorship: '#0f766e',
    wedding: '#be185d',
    success: '#166534',
    danger: '#b91c1c',
  },
  tones: {
    neutral: {foreground: '#4b5563', background: '#f1f5f9'},
    primary: {foreground: '#1e3a8a', background: '#dbeafe'},
    campaign: {foreground: '#1e3a8a', background: '#dbeafe'},
    sponsorship: {foreground: '#115e59', background: '#ccfbf1'},
    wedding: {foreground: '#9d174d', background: '#fce7f3'},
    success: {foreground: '#166534', background: '#d4edda'},
    warning: {foreground: '#92400e', background: '#fef3c7'},
    danger: {foreground: '#b91c1c', background: '#fee2e2'},
  },
};

export type Theme = typeof LIGHT_THEME;
export type ColorName = keyof Theme['colors'];
export type Tone = keyof Theme['tones'];

const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#0b1120',
    surface: '#172033',
    border: '#283449',
    controlBorder: '#475569',
    scrim: 'rgba(0, 0, 0, 0.65)',
    text: '#f1f5f9',
    secondaryText: '#a9b6c9',
    placeholder: '#8c9ab0',
    primary: '#7fb0ff',
    onPrimary: '#0b1120',
    primaryBorder: '#3b6cc4',
    chartBar: '#2b4476',
    campaign: '#7fb0ff',
    sponsorship: '#4fd8c4',
    wedding: '#f78fbf',
    success: '#7ee2a0',
    danger: '#fc9a9a',
  },
  tones: {
    neutral: {foreground: '#cbd5e1', background: '#283449'},
    primary: {foreground: '#cfe0ff', background: '#1e3668'},
    campaign: {foreground: '#cfe0ff', background: '#1e3668'},
    sponsorship: {foreground: '#99f6e4', background: '#12433f'},
    wedding: {foreground: '#fbcfe8', background: '#5c1a3b'},
    success: {foreground: '#b3f0c6', background: '#17432a'},
    warning: {foreground: '#fde68a', background: '#4d3410'},
    danger: {foreground: '#fecaca', background: '#5c1d1d'},
  },
};

export const THEMES = {light: LIGHT_THEME, dark: DARK_THEME};

// Android finds a font by file name and iOS by PostScript name; these are both.
export const FONTS = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const TYPOGRAPHY = {
  display: {fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38},
  title: {fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32},
  heading: {fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 26},
  subheading: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  label: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16},
};

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 12;
export const CHIP_RADIUS = 8;
export const MIN_TOUCH_SIZE = 44;
