import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

export const fontFiles = { Nunito_400Regular, Nunito_600SemiBold, Nunito_700Bold };

const [REGULAR, SEMIBOLD, BOLD] = Object.keys(fontFiles);

// Phones scale points by the person's text size; browsers do that only for rem.
const scalable = (points) => (Platform.OS === 'web' ? `${points / 16}rem` : points);

/** A width that grows with the person's text size. */
export const textWidth = (points) =>
  Platform.OS === 'web' ? scalable(points) : points * PixelRatio.getFontScale();

const face = (fontFamily, size, line) => ({
  fontFamily,
  fontSize: scalable(size),
  lineHeight: scalable(line),
});

// The largest type stops growing where "Wednesday" would break in two on a small screen.
export const DISPLAY_GROWTH = 1.5;
const WITHIN_THE_SCREEN = Platform.select({
  web: { fontSize: `min(${scalable(28)}, 13vw)`, lineHeight: '1.286' },
});

export const type = {
  // It does not grow with the text size: it is large already, and must fit its ring.
  countdown: { fontFamily: BOLD, fontSize: 48, lineHeight: 56, fontVariant: ['tabular-nums'] },
  display: { ...face(BOLD, 28, 36), ...WITHIN_THE_SCREEN },
  title: face(BOLD, 22, 28),
  heading: face(BOLD, 18, 24),
  button: face(BOLD, 16, 22),
  strong: face(SEMIBOLD, 16, 22),
  body: face(REGULAR, 16, 22),
  label: face(SEMIBOLD, 14, 20),
  small: face(REGULAR, 14, 20),
  badge: face(BOLD, 12, 16),
  caption: face(SEMIBOLD, 12, 16),
};

/** Text in a row of five or seven narrow cells grows only as far as its cell allows. */
export const fitting = (variant, share) =>
  Platform.OS === 'web'
    ? StyleSheet.create({
        style: { fontSize: `min(${type[variant].fontSize}, ${share}vw)`, lineHeight: '1.35' },
      })
    : { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.5 };
