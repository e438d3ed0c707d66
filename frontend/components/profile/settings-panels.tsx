import { LANGUAGE_NAMES, LANGUAGE_TAGS, OPTIONAL_ALERT_KINDS } from '@nightlife/contract/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationFaultBanner } from '@/components/place/location-fault';
import { PlaceDialog } from '@/components/place/place-choices';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { Field, TextField } from '@/components/ui/fields';
import { Panel, Row, SwitchRow } from '@/components/ui/rows';
import { useCity, useMe } from '@/hooks/use-me';
import { usePlace } from '@/hooks/use-place';
import { useAppDispatch } from '@/hooks/use-store';
import { chooseLanguage } from '@/locales/i18n';
import { accountApi } from '@/services/api/account';
import { chooseCity, chooseLocation } from '@/services/locator';
import { savePreferences } from '@/services/profile';
import { refusalText, showRefusal } from '@/services/refusals';
import { layout } from '@/styles/theme';
import { UniversitySetting } from './university-setting';

function NameField() {
  const { t } = useTranslation();
  const { displayName } = useMe();
  const [typed, setTyped] = useState<string>();
  const [updateMe, { isLoading, error }] = accountApi.useUpdateMeMutation();
  const save = async () => void ((await updateMe({ body: { displayName: typed } })).data && setTyped(undefined));
  return (
    <>
      <TextField
        label={t('onboarding.name')}
        value={typed ?? displayName ?? ''}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={error && refusalText(error)}
      />
      {typed !== undefined && <Button title={t('profile.saveName')} busy={isLoading} onPress={save} />}
    </>
  );
}

export function SettingsPanel() {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { cityId, locationEnabled } = useMe();
  const { fault } = usePlace();
  const city = useCity(cityId);
  const [choosing, setChoosing] = useState(false);

  function switchLocation(on: boolean) {
    if (on) dispatch(chooseLocation());
    else if (cityId) dispatch(chooseCity(cityId));
    else setChoosing(true);
  }
  return (
    <Panel title={t('profile.settings')}>
      <NameField />
      <UniversitySetting />
      <Row title={t('place.city')} detail={city?.name} onPress={() => setChoosing(true)} />
      <SwitchRow title={t('place.useLocation')} value={locationEnabled} onChange={switchLocation} />
      {fault && <LocationFaultBanner fault={fault} />}
      <Field label={t('profile.language')}>
        <View style={layout.wrap}>
          {LANGUAGE_TAGS.map((language) => (
            <Chip
              key={language}
              role="radio"
              title={LANGUAGE_NAMES[language]}
              active={i18n.language === language}
              onPress={() => chooseLanguage(language).catch(() => dispatch(showRefusal({ code: 'offline' })))}
            />
          ))}
        </View>
      </Field>
      {choosing && <PlaceDialog onClose={() => setChoosing(false)} />}
    </Panel>
  );
}

export function AlertSettingsPanel() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { alerts } = useMe();
  return (
    <Panel title={t('profile.alerts')}>
      <View>
        {OPTIONAL_ALERT_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`alertSettings.${kind}`)}
            value={alerts[kind]}
            onChange={(on) => dispatch(savePreferences({ alerts: { [kind]: on } }))}
          />
        ))}
      </View>
    </Panel>
  );
}
