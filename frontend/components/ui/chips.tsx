import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, layout, RADII, usePalette, useWide, type Palette } from '@/styles/theme';
import { IconButton } from './button';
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

/** Always one row. A mouse cannot swipe sideways, so on a wide screen arrows move what does not fit. */
export function ChipRow({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const arrows = useWide() && contentWidth > width + 1;
  const move = (direction: 1 | -1) => scroller.current?.scrollTo({ x: offset.current + direction * 0.7 * width });
  return (
    <View style={[layout.column, styles.strip]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
      {arrows && (
        <IconButton repeatable icon="chevron-back" label={t('common.earlierChips')} onPress={() => move(-1)} />
      )}
      {arrows && <IconButton repeatable icon="chevron-forward" label={t('common.moreChips')} onPress={() => move(1)} />}
    </View>
  );
}

interface ChoiceProps<Value extends string> {
  options: Partial<Record<Value, string>>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Chips of which one is chosen. */
export function RadioChips<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  return (Object.entries(options) as [Value, string][]).map(([option, title]) => (
    <Chip key={option} role="radio" title={title} active={option === value} onPress={() => onChange(option)} />
  ));
}

/** The same, as a row of their own. */
export function ChipChoice<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <ChipRow>
      <RadioChips {...props} />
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
  strip: { flexDirection: 'row', alignItems: 'center' },
  row: { paddingHorizontal: GUTTER, paddingVertical: 4, columnGap: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  badge: { flexShrink: 1, paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADII.badge },
});
