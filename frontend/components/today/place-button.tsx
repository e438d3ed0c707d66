import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/text';
import { layout, RADII, themedStyles } from '@/styles/theme';

export function PlaceButton({
  located,
  cityName,
  onPress,
}: {
  located: boolean;
  cityName?: string;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const nearYou = cityName ? t('place.nearYouIn', { city: cityName }) : t('place.nearYou');
  const place = located ? nearYou : (cityName ?? t('place.chooseCity'));
  return (
    <Tappable label={t('place.change', { place })} onPress={onPress} style={layout.shrink}>
      <View style={useStyles().pill}>
        <Icon name={located ? 'navigate' : 'location'} size={16} tone="onChrome" />
        <Words size="label" tone="onChrome" numberOfLines={1} style={layout.shrink}>
          {cityName ?? place}
        </Words>
        <Icon name="chevron-down" size={16} tone="onChrome" />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.pill,
    backgroundColor: palette.chromeRaised,
  },
}));
