import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, RADII, themedStyles } from '@/styles/theme';

export function CardPlaceholders() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={layout.stack}>
      {[0, 1, 2, 3].map((at) => (
        <View key={at} style={styles.card}>
          <View style={[styles.shape, styles.picture]} />
          <View style={[layout.fill, layout.stack]}>
            {(['80%', '45%', '60%'] as const).map((width) => (
              <View key={width} style={[styles.shape, { width, height: 14 }]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  shape: { borderRadius: RADII.control, backgroundColor: palette.tint },
  picture: { width: 72, height: 100 },
}));
