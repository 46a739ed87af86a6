import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from './colors';

const ColorsContext = createContext(palettes.light);

export function ThemeProvider({ children }) {
  const colors = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export const useColors = () => useContext(ColorsContext);

/** Turns `(colors) => styles` into a hook, which makes a palette's style sheet when it is first used. */
export function themed(describe) {
  const sheetFor = memoize((colors) => StyleSheet.create(describe(colors)));
  return function useStyles() {
    return sheetFor(useColors());
  };
}

const TONES = [
  'text',
  'muted',
  'accentText',
  'onAccent',
  'onDone',
  'clear',
  'error',
  'estimate',
  'onInverse',
  'accentOnInverse',
];

/** A style for each colour that text and icons can have. */
export const useTones = themed((colors) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
);

/** `{ name: colour }` as a style for each name. */
export const backgrounds = (byName) =>
  mapValues(byName, (backgroundColor) => ({ backgroundColor }));
