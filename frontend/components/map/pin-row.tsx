import type { Pin } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NightCard } from '@/components/nights/night-card';
import { Button } from '@/components/ui/button';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { keptCard, type ListedCard } from '@/services/api/today';
import { openDirections } from '@/services/directions';
import { layout } from '@/styles/theme';

/** Today's card, with the way there. Until `card` has loaded, and offline, it may lack its counts. */
export function PinRow({ pin, card }: { pin: Pin; card?: ListedCard }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const kept = useAppSelector((state) => (card ? undefined : keptCard(state, pin.id, pin.occurrenceDate)));
  const shown = card ?? (kept ? { ...kept, ...pin } : pin);
  return (
    <View style={{ gap: 6, paddingBottom: 8 }}>
      <NightCard card={shown} nameCity />
      <View style={layout.row}>
        <Button
          title={t('night.details')}
          label={`${t('night.details')}, ${shown.title}`}
          onPress={() => navigation.navigate('Night', { id: shown.id, date: shown.occurrenceDate })}
          style={layout.fill}
        />
        <Button
          title={t('night.directions')}
          label={`${t('night.directions')}, ${shown.venueName}`}
          icon="navigate"
          look="outlined"
          onPress={() => dispatch(openDirections(shown))}
          style={layout.fill}
        />
      </View>
    </View>
  );
}
