import {DefaultTheme} from '@react-navigation/native';
import {MD3LightTheme, configureFonts} from 'react-native-paper';

export const colors = {
  primary: '#2C3D5B',
  primaryDark: '#1F2A40',
  primaryRaised: '#4A5974',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#CBD4E6',
  text: '#1E2B4F',
  textSecondary: '#5B6A88',
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF0F6',
  divider: '#E5EAF2',
  outline: '#C5CEDF',
  outlineStrong: '#808EAA',
  accent: '#FFC94D',
  accentStrong: '#E8A200',
  accentContainer: '#FFF1C9',
  accentText: '#6B4A00',
  match: '#C93A5B',
  matchBright: '#D64A5E',
  matchContainer: '#FDE8EC',
  matchText: '#A82846',
  success: '#17745F',
  successContainer: '#DFF4EC',
  error: '#B3261E',
  errorContainer: '#FCE9E7',
  backdrop: 'rgba(17, 25, 46, 0.6)',
  transparent: 'transparent',
};

/** Keys of `colors` for a tinted container, its content, a solid fill and the content on that. */
export const tones = {
  neutral: {
    container: 'surfaceVariant',
    content: 'primary',
    solid: 'primary',
    onSolid: 'onPrimary',
  },
  surface: {
    container: 'surface',
    content: 'primary',
    solid: 'surface',
    onSolid: 'primary',
  },
  primary: {
    container: 'primary',
    content: 'onPrimary',
    solid: 'primary',
    onSolid: 'onPrimary',
  },
  accent: {
    container: 'accentContainer',
    content: 'accentText',
    solid: 'accent',
    onSolid: 'text',
  },
  match: {
    container: 'matchContainer',
    content: 'matchText',
    solid: 'match',
    onSolid: 'onPrimary',
  },
  success: {
    container: 'successContainer',
    content: 'success',
    solid: 'success',
    onSolid: 'onPrimary',
  },
  error: {
    container: 'errorContainer',
    content: 'error',
    solid: 'error',
    onSolid: 'onPrimary',
  },
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {field: 14, card: 20, sheet: 28, header: 35, round: 999};

export const sizes = {touchTarget: 44, field: 52, button: 54, tabBar: 64};

export const durations = {short: 120, medium: 220, long: 420};

export const DIMMED_OPACITY = 0.45;

export const shadows = {
  card: {boxShadow: '0 2px 8px rgba(30, 43, 79, 0.07)'},
  floating: {boxShadow: '0 8px 24px rgba(30, 43, 79, 0.18)'},
};

// One family per weight. Setting fontWeight as well makes Android fall back to the system font.
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

// iOS scales text to 357%, at which a pinned footer would fill the screen.
export const MAX_FONT_SCALE = 2;

export const textStyles = {
  timer: {
    fontFamily: fonts.extraBold,
    fontSize: 44,
    lineHeight: 54,
    fontVariant: ['tabular-nums'],
  },
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  heading: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 24},
  button: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 22},
  pill: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  label: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  chip: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
};

export const paperTheme = {
  ...MD3LightTheme,
  fonts: {
    ...configureFonts({
      config: {fontFamily: fonts.regular, fontWeight: 'normal'},
    }),
    ...textStyles,
  },
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.surfaceVariant,
    onPrimaryContainer: colors.primary,
    secondary: colors.primaryRaised,
    secondaryContainer: colors.surfaceVariant,
    onSecondaryContainer: colors.primary,
    tertiary: colors.match,
    tertiaryContainer: colors.matchContainer,
    onTertiaryContainer: colors.matchText,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceVariant,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.error,
    errorContainer: colors.errorContainer,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.match,
  },
  fonts: {
    regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
    medium: {fontFamily: fonts.medium, fontWeight: 'normal'},
    bold: {fontFamily: fonts.bold, fontWeight: 'normal'},
    heavy: {fontFamily: fonts.extraBold, fontWeight: 'normal'},
  },
};
