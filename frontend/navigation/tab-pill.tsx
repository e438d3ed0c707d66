import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/chips';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/text';
import { useWaiting } from '@/hooks/use-waiting';
import { GUTTER, RADII, themedStyles } from '@/styles/theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'moon',
  Map: 'map',
  Artists: 'musical-notes',
  Profile: 'person',
};

/** A floating pill on phones, and a side rail on wide screens. */
export function TabPill({ state, navigation, insets, wide }: BottomTabBarProps & { wide: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { requests, alerts, cases } = useWaiting();
  const all = requests + alerts + cases;
  // Only the first page of each is counted.
  const total = all > 9 ? '9+' : String(all);
  const waiting =
    all > 9 || (all !== requests && all !== alerts)
      ? t('tabs.waiting', { total })
      : t(requests > 0 ? 'tabs.requests' : 'tabs.alerts', { count: all });

  return (
    <View
      role="tablist"
      style={
        wide
          ? [styles.rail, { paddingTop: insets.top + 64 }]
          : [styles.pill, { marginBottom: Math.max(insets.bottom, 10) }]
      }
    >
      {state.routes.map((route, at) => {
        const name = route.name as keyof TabRoutes;
        const selected = at === state.index;
        const count = name === 'Profile' ? all : 0;
        const title = t(`tabs.${name}`);
        const tone = selected ? 'onChrome' : 'onChromeHint';
        return (
          <Tappable
            key={name}
            role="tab"
            repeatable
            aria-selected={selected}
            label={count > 0 ? `${title}, ${waiting}` : title}
            onPress={() => navigation.navigate(name, route.params)}
            style={[styles.tab, wide ? styles.railTab : styles.pillTab, selected && styles.selected]}
          >
            <Icon name={ICONS[name]} size={21} tone={tone} />
            <Words size="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Words>
            {count > 0 && (
              <View style={styles.count}>
                <Badge text={total} fill="highlight" />
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    minHeight: 60,
    marginHorizontal: GUTTER,
    marginTop: 6,
    padding: 5,
    borderRadius: RADII.pill,
    backgroundColor: palette.chrome,
  },
  rail: { width: 80, paddingHorizontal: 6, gap: 8, backgroundColor: palette.chrome },
  tab: { alignItems: 'center', gap: 1 },
  pillTab: { flex: 1, borderRadius: RADII.pill },
  railTab: { paddingVertical: 10, borderRadius: RADII.control },
  selected: { backgroundColor: palette.chromeRaised },
  count: { position: 'absolute', top: 2, left: '56%' },
}));
