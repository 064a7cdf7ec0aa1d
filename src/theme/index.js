import { Platform, StyleSheet, useColorScheme } from 'react-native';
import { dark, light } from './palettes';

const face = (fontSize, lineHeight, fontWeight = '400') => ({
  fontSize,
  lineHeight,
  fontWeight,
});

const scale = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 },
  radius: { control: 10, card: 14, hero: 20, round: 999 },
  size: { touch: 44, header: 56, column: 760, wide: 1180, tablet: 768 },
  type: {
    display: face(32, 40, '700'),
    hero: face(22, 30, '700'),
    title: face(17, 24, '700'),
    heading: face(16, 22, '700'),
    large: face(18, 26),
    reading: face(17, 28),
    body: face(15, 22),
    strong: face(15, 22, '600'),
    small: face(13, 19),
    tag: face(12, 16, '600'),
    overline: {
      ...face(11, 16, '700'),
      letterSpacing: 0.6,
      textTransform: 'uppercase',
    },
    timer: {
      ...face(48, 58, '600'),
      fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    },
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
};

const themes = {
  light: { ...scale, ...light, isDark: false },
  dark: { ...scale, ...dark, isDark: true },
};

const SPEAKER_TONES = [
  'info',
  'orange',
  'success',
  'violet',
  'pink',
  'teal',
  'waiting',
  'lime',
  'danger',
  'neutral',
];

export const speakerTone = number =>
  SPEAKER_TONES[(number - 1) % SPEAKER_TONES.length];

export const useTheme = () =>
  useColorScheme() === 'dark' ? themes.dark : themes.light;

/** Turns `theme => styles` into a hook; each sheet is made once per theme. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(describe(theme)));
    }
    return sheets.get(theme);
  };
}
