import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/states';
import type { LocationFault } from '@/store/position';

export function SettingsButton() {
  const { t } = useTranslation();
  return Platform.OS === 'web' ? null : (
    <Button title={t('common.openSettings')} look="outlined" onPress={() => openSettings()} />
  );
}

export function LocationFaultBanner({ fault }: { fault: LocationFault }) {
  const { t } = useTranslation();
  return (
    <Banner icon="location-outline" text={t(`place.${fault}`)}>
      {fault === 'blocked' && <SettingsButton />}
    </Banner>
  );
}
