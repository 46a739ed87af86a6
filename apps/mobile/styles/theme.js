import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from './colors';

const ColorsContext = createContext(palettes.light);

export function ThemeProvider({ children }) {
  const colors = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export const useColors = () => useContext(ColorsContext);

/** Turns `(colors) => styles` into a hook, with one style sheet for each palette. */
export function themed(describe) {
  const sheets = Object.fromEntries(
    Object.entries(palettes).map(([scheme, colors]) => [
      scheme,
      StyleSheet.create(describe(colors)),
    ]),
  );
  return function useStyles() {
    return sheets[useColors().scheme];
  };
}

/** `{ name: colour }` as a style for each name. */
export const backgrounds = (byName) =>
  Object.fromEntries(
    Object.entries(byName).map(([name, backgroundColor]) => [name, { backgroundColor }]),
  );
