import {TEXT_SCALE} from './textScale';

const SHARED_COLORS = {
  raised: '#22334F',
  onChrome: '#FFFFFF',
  onChromeMuted: '#A9B7CC',
  accent: '#FFB13D',
  onAccent: '#241500',
  live: '#5FD6A0',
  backdrop: '#060B14',
  clear: 'transparent',
};

export const PALETTES = {
  light: {
    ...SHARED_COLORS,
    chrome: '#111C2E',
    canvas: '#F2F4F8',
    card: '#FFFFFF',
    line: '#DDE3EC',
    ink: '#121B2B',
    inkMuted: '#566379',
    accentInk: '#935000',
    accentSoft: '#FFF3DE',
    positive: '#0B7A4B',
    danger: '#C2302B',
    shadow: 'rgba(17, 28, 46, 0.08)',
  },
  dark: {
    ...SHARED_COLORS,
    chrome: '#0A111D',
    canvas: '#111C2E',
    card: '#1A2940',
    line: '#2E4160',
    ink: '#F3F6FB',
    inkMuted: '#A9B7CC',
    accentInk: '#FFC670',
    accentSoft: '#3A3020',
    positive: '#5FD6A0',
    danger: '#FF8A80',
    shadow: 'rgba(0, 0, 0, 0.2)',
  },
};

export const FONTS = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

const typeStyle = (fontSize, lineHeight, fontFamily) => ({
  fontFamily,
  fontSize: fontSize * TEXT_SCALE,
  lineHeight: lineHeight * TEXT_SCALE,
});

export const TYPE = {
  title: {...typeStyle(24, 30, FONTS.extraBold), letterSpacing: -0.4},
  subtitle: {...typeStyle(20, 26, FONTS.extraBold), letterSpacing: -0.3},
  heading: typeStyle(16, 22, FONTS.bold),
  button: typeStyle(15, 20, FONTS.bold),
  body: typeStyle(14, 20, FONTS.medium),
  tagline: typeStyle(13, 18, FONTS.medium),
  caption: typeStyle(12, 16, FONTS.medium),
  small: typeStyle(11, 14, FONTS.semiBold),
  // Safari zooms in on a field whose text is any smaller.
  input: {fontFamily: FONTS.medium, fontSize: 16 * TEXT_SCALE},
};

export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {chip: 6, control: 12, card: 14, sheet: 24, round: 999};
export const MOTION = {quick: 150, usual: 250};
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 560;
export const MAX_TEXT_SCALE = 2;

export const navigationTheme = colors => ({
  dark: colors === PALETTES.dark,
  colors: {
    primary: colors.accent,
    background: colors.canvas,
    card: colors.chrome,
    text: colors.onChrome,
    border: colors.chrome,
    notification: colors.accent,
  },
  fonts: {
    regular: {fontFamily: FONTS.medium},
    medium: {fontFamily: FONTS.semiBold},
    bold: {fontFamily: FONTS.bold},
    heavy: {fontFamily: FONTS.extraBold},
  },
});
