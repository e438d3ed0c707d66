import { PALETTES, type Palette } from '@nightlife/contract/palette';
import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

export type { Palette };

export const GUTTER = 16;
export const TOUCH = 44;
export const RADII = { badge: 8, banner: 12, control: 14, card: 20, sheet: 24, pill: 999 };

export const TYPE = {
  hero: { fontSize: 32, fontWeight: '800' },
  title: { fontSize: 22, fontWeight: '800' },
  heading: { fontSize: 17, fontWeight: '800' },
  body: { fontSize: 15 },
  label: { fontSize: 14, fontWeight: '700' },
  detail: { fontSize: 13 },
  badge: { fontSize: 12, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  column: { width: '100%', maxWidth: 800, alignSelf: 'center' },
  padded: { padding: GUTTER, gap: 12 },
  stack: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: 8 },
  shrink: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});

/** Given once at the root: React Native's own hook adds a listener for each line of text that asks. */
export const SchemeContext = createContext<keyof typeof PALETTES>('light');

const useScheme = () => useContext(SchemeContext);

export const useWide = () => useWindowDimensions().width >= 768;

export const usePalette = () => PALETTES[useScheme()];

/** Makes a hook that gives a style sheet for the present colour scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(describe: (palette: Palette) => Styles) {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

export const useSurfaces = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  card: { backgroundColor: palette.surface, borderColor: palette.outline, borderWidth: 1, borderRadius: RADII.card },
  control: {
    minHeight: 48,
    paddingHorizontal: 14,
    fontSize: 16,
    color: palette.text,
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
}));
