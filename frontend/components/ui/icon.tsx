import { useFonts } from 'expo-font';
import { createContext, useContext, type ReactNode } from 'react';
import { Text } from 'react-native';
import glyphs from '@/assets/icons.json';
import { usePalette, type Palette } from '@/styles/theme';

// Ionicons, cut down to those in use by scripts/draw-assets.ts. The set's own component asks whether its font has
// loaded for every icon drawn, which on the web reads through the page's style rules.
const FAMILY = 'nightlife-icons';
const FontLoaded = createContext(false);

export function IconFont({ children }: { children: ReactNode }) {
  const [loaded] = useFonts({ [FAMILY]: require('@/assets/icons.ttf') });
  return <FontLoaded value={loaded}>{children}</FontLoaded>;
}

export type IconName = keyof typeof glyphs;

export function Icon({ name, size = 20, tone = 'action' }: { name: IconName; size?: number; tone?: keyof Palette }) {
  const loaded = useContext(FontLoaded);
  const style = { width: size, height: size, lineHeight: size, fontSize: size, color: usePalette()[tone] };
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={[style, loaded && { fontFamily: FAMILY }]}>
      {loaded && String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
