import { LIMITS } from '@nightlife/contract/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Thumbnail } from '@/components/nights/poster';
import { SettingsButton } from '@/components/place/location-fault';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/fields';
import { Banner } from '@/components/ui/states';
import { useNightField } from '@/hooks/use-night-field';
import { organizingApi } from '@/services/api/organizing';
import { pickPoster } from '@/services/poster-picker';
import { refusalText } from '@/services/refusals';
import { layout } from '@/styles/theme';

export function PosterField({ onBusy }: { onBusy: (busy: boolean) => void }) {
  const { t } = useTranslation();
  const { value, onChange, error, refuse, disabled } = useNightField('posterUrl');
  const [upload, { isLoading }] = organizingApi.useUploadPosterMutation();
  const [denied, setDenied] = useState(false);

  async function choose() {
    const picked = await pickPoster().catch(() => refuse(t('faults.image_other_format')));
    setDenied(picked === 'denied');
    if (!picked || picked === 'denied') return;
    if (picked.size > LIMITS.posterBytes) return refuse(t('faults.image_too_many_bytes'));
    onBusy(true);
    const body = new FormData();
    body.append('file', picked);
    const { data, error: refusal } = await upload({ body });
    onBusy(false);
    if (data) onChange(data.posterUrl);
    else refuse(refusalText(refusal));
  }

  return (
    <Field label={t('editor.poster')} hint={t('editor.posterHint')} error={error}>
      <View style={layout.row}>
        <Thumbnail path={value} contentFit="contain" />
        <Button
          title={t(value ? 'editor.changePoster' : 'editor.choosePoster')}
          icon="image-outline"
          look="outlined"
          busy={isLoading}
          disabled={disabled}
          onPress={choose}
        />
      </View>
      {denied && (
        <Banner text={t('editor.photosDenied')}>
          <SettingsButton />
        </Banner>
      )}
    </Field>
  );
}
