import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, layout, RADII, usePalette, useWide, type Palette } from '@/styles/theme';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Words } from './text';

interface ChipProps {
  title: string;
  active: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  icon?: IconName;
}

export function Chip({ title, active, onPress, role = 'checkbox', icon }: ChipProps) {
  const palette = usePalette();
  const ink = active ? 'onAction' : 'action';
  return (
    <Tappable role={role} label={title} aria-checked={active} onPress={onPress}>
      <View
        style={[
          styles.chip,
          { backgroundColor: active ? palette.action : palette.surface, borderColor: palette.outline },
        ]}
      >
        {icon && <Icon name={icon} size={15} tone={ink} />}
        <Words size="label" tone={ink}>
          {title}
        </Words>
      </View>
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  // A mouse cannot swipe sideways.
  if (useWide()) return <View style={[layout.column, styles.row, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[layout.column, styles.strip]}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

interface ChoiceProps<Value extends string> {
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of chips of which one is chosen. */
export function ChipChoice<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ChipRow>
      {(Object.keys(options) as Value[]).map((option) => (
        <Chip
          key={option}
          role="radio"
          title={options[option]}
          active={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}

const BADGE_INKS = {
  action: 'onAction',
  highlight: 'onHighlight',
  tint: 'action',
  banner: 'onBanner',
} satisfies Partial<Record<keyof Palette, keyof Palette>>;

export function Badge({ text, fill = 'tint' }: { text: string; fill?: keyof typeof BADGE_INKS }) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[fill] }]}>
      <Words size="badge" tone={BADGE_INKS[fill]} numberOfLines={1}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: GUTTER, paddingVertical: 4, columnGap: 8 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADII.badge },
});
