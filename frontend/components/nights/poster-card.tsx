import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/tappable';
import { layout, useSurfaces } from '@/styles/theme';
import { Thumbnail } from './poster';

interface PosterCardProps {
  thumbnailUrl: string | null;
  /** Everything that the card says, for screen readers. */
  label: (string | false | undefined)[];
  onPress: () => void;
  children: ReactNode;
}

export function PosterCard({ thumbnailUrl, label, onPress, children }: PosterCardProps) {
  return (
    <Tappable
      testID="night-card"
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[useSurfaces().card, styles.card]}
    >
      <Thumbnail path={thumbnailUrl} />
      <View style={[layout.fill, styles.lines]}>{children}</View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 8, paddingRight: 12 },
  lines: { justifyContent: 'center', gap: 3 },
});
