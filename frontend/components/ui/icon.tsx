import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';
import glyphs from '@/assets/icons.json';
import { usePalette, type Palette } from '@/styles/theme';

// Ionicons, cut down to those in use by scripts/draw-assets.ts.
const Glyph = createIconSet(glyphs, 'nightlife-icons', require('@/assets/icons.ttf'));

export type IconName = keyof typeof glyphs;

export function Icon({ name, size = 20, tone = 'action' }: { name: IconName; size?: number; tone?: keyof Palette }) {
  return (
    <View aria-hidden style={{ width: size, minHeight: size }}>
      <Glyph name={name} size={size} color={usePalette()[tone]} />
    </View>
  );
}
