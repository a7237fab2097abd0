import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './colors';

/** Whether the surface behind a subtree is `light` or `dark`: `<ToneContext value="dark">`. */
export const ToneContext = createContext('light');

export function usePalette() {
  return palettes[useContext(ToneContext)];
}

/** Builds a style sheet per tone, and returns the hook that picks the one for the surface. */
export function createStylesHook(getStyles) {
  const styleSheets = {
    light: StyleSheet.create(getStyles(palettes.light)),
    dark: StyleSheet.create(getStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(ToneContext)];
  };
}
