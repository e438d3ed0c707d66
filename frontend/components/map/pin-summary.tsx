import type { Pin } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconLine, Panel } from '@/components/ui/rows';
import { Words } from '@/components/ui/text';
import { useAppDispatch } from '@/hooks/use-store';
import { openDirections } from '@/services/directions';
import { layout } from '@/styles/theme';
import { startText } from '@/utils/night-text';

export function PinSummary({ pin }: { pin: Pin }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <Panel title={pin.title}>
      <View>
        <IconLine icon="time-outline">
          <Words size="detail" style={layout.fill}>
            {startText(t, pin)}
          </Words>
        </IconLine>
        <IconLine icon="location-outline">
          <Words size="detail" style={layout.fill}>
            {pin.venueName}
          </Words>
        </IconLine>
      </View>
      <View style={layout.row}>
        <Button
          title={t('night.details')}
          label={`${t('night.details')}, ${pin.title}`}
          onPress={() => navigation.navigate('Night', { id: pin.id, date: pin.occurrenceDate })}
          style={layout.fill}
        />
        <Button
          title={t('night.directions')}
          label={`${t('night.directions')}, ${pin.venueName}`}
          icon="navigate"
          look="outlined"
          onPress={() => dispatch(openDirections(pin))}
          style={layout.fill}
        />
      </View>
    </Panel>
  );
}
