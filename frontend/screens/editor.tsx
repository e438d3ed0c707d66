import type { NightDetail } from '@nightlife/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteNightButton } from '@/components/editor/delete-night';
import { LineupField } from '@/components/editor/lineup-field';
import { PlaceField } from '@/components/editor/place-field';
import { AudienceField, NightTextField, TypeField } from '@/components/editor/plain-fields';
import { PosterField } from '@/components/editor/poster-field';
import { TimeFields } from '@/components/editor/time-fields';
import { Button } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/dialog';
import { Panel } from '@/components/ui/rows';
import { Page, Screen } from '@/components/ui/screen';
import { Banner, Notice, Pending } from '@/components/ui/states';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useMe } from '@/hooks/use-me';
import { useNightForm } from '@/hooks/use-night-form';
import { useOffline } from '@/hooks/use-store';
import type { ScreenProps } from '@/navigation/routes';
import { nightsApi } from '@/services/api/nights';
import { layout } from '@/styles/theme';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { t } = useTranslation();
  const { role } = useMe();
  const id = route.params?.id;
  const query = nightsApi.useNightQuery(id ? { id } : skipToken);
  const [openedAt] = useState(Date.now);
  // The form starts from a fresh answer, and never from one that was cached before the last edit.
  const night = (query.fulfilledTimeStamp ?? 0) >= openedAt ? query.currentData : undefined;
  const forbidden = role === 'student' || (night && !night.universityIds);

  if (forbidden || (id && !night)) {
    return (
      <Screen title={t('night.edit')}>
        {forbidden ? <Notice icon="lock-closed-outline" text={t('problems.not_allowed')} /> : <Pending query={query} />}
      </Screen>
    );
  }
  return <NightEditor key={id} night={night} onAskDelete={query.refetch} />;
}

function NightEditor({ night, onAskDelete }: { night?: NightDetail; onAskDelete: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const { form, save, saving, saved } = useNightForm(night);
  const { isDirty } = useFormState({ control: form.control });
  const [uploading, setUploading] = useState(false);
  const [deleted, setDeleted] = useState(false);
  const question = useLeaveGuard(isDirty && !saved && !deleted);

  useEffect(() => {
    if (deleted) navigation.dispatch(StackActions.popTo('MyNights'));
    else if (saved) navigation.goBack();
  }, [saved, deleted, navigation]);

  const buttonState = { disabled: offline || uploading || saving || saved, style: layout.fill };
  const footer = (
    <View style={layout.row}>
      {!night || night.status === 'draft' ? (
        <>
          <Button title={t('editor.saveDraft')} look="outlined" onPress={() => save('draft')} {...buttonState} />
          <Button title={t('editor.publish')} onPress={() => save('published')} {...buttonState} />
        </>
      ) : (
        <Button title={t('editor.saveChanges')} onPress={() => save()} {...buttonState} />
      )}
    </View>
  );

  return (
    <Screen title={t(night ? 'night.edit' : 'editor.newNight')} footer={footer}>
      <FormProvider {...form}>
        <Page>
          {offline && <Banner text={t('editor.offline')} />}
          {night?.status === 'hidden' && <Banner text={t('status.hiddenWhy')} />}
          <Panel>
            <PosterField onBusy={setUploading} />
            <NightTextField name="title" label={t('editor.title')} hint={t('editor.titleHint')} />
            <TypeField />
          </Panel>
          <Panel>
            <TimeFields />
          </Panel>
          <Panel>
            <NightTextField name="venueName" label={t('editor.venue')} />
            <PlaceField />
          </Panel>
          <Panel title={t('night.lineup')}>
            <LineupField />
          </Panel>
          <Panel>
            <AudienceField />
          </Panel>
          {night && <DeleteNightButton night={night} onAsk={onAskDelete} onDeleted={() => setDeleted(true)} />}
        </Page>
      </FormProvider>
      {question && (
        <Confirmation
          title={t('editor.discardTitle')}
          text={t('editor.discardWarning')}
          action={t('editor.discard')}
          onConfirm={question.leave}
          onClose={question.stay}
        />
      )}
    </Screen>
  );
}
