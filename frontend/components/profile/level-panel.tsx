import { nightsToReach } from '@nightlife/contract/level';
import * as Progress from '@rn-primitives/progress';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/chips';
import { Panel } from '@/components/ui/rows';
import { Heading, Words } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { layout, RADII, themedStyles } from '@/styles/theme';

export function LevelPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName, tag, level, goingCount, nextLevelAt } = useMe();
  const done = goingCount - nightsToReach(level);
  const needed = nextLevelAt - nightsToReach(level);
  const toNext = t('profile.toNext', { count: nextLevelAt - goingCount, level: level + 1 });
  return (
    <Panel>
      <View style={layout.wrap}>
        <Heading size="title" style={layout.shrink}>
          {displayName}
        </Heading>
        <Words tone="hint">#{tag}</Words>
      </View>
      <View style={layout.wrap}>
        <Badge text={t('profile.level', { level })} fill="highlight" />
        <Words>{t('profile.attended', { count: goingCount })}</Words>
      </View>
      <Progress.Root value={done} max={needed} aria-label={toNext} style={styles.track}>
        <Progress.Indicator style={{ ...styles.bar, width: `${(100 * done) / needed}%` }} />
      </Progress.Root>
      <Words size="detail" tone="hint">
        {toNext}
      </Words>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 10, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: palette.divider },
  bar: { height: 10, backgroundColor: palette.action },
}));
