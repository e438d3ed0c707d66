import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/dialog';
import { Panel } from '@/components/ui/rows';
import { BannerSlot, Page, Screen } from '@/components/ui/screen';
import { Banner } from '@/components/ui/states';
import { useFieldScroll } from '@/hooks/use-field-scroll';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useNightForm, type FieldName } from '@/hooks/use-night-form';
import { useOffline } from '@/hooks/use-store';
import type { NightView } from '@/services/api/nights';
import { layout } from '@/styles/theme';
import { seriesStartOf } from '@/utils/edit-scope';
import type { NightFormValues } from '@/utils/night-form-values';
import { DateChoice } from './date-choice';
import { LineupField } from './lineup-field';
import { PlaceField } from './place-field';
import { AudienceField, DescriptionField, NightTextField, TypeField } from './plain-fields';
import { PosterField } from './poster-field';
import { PublishedDialog } from './published-dialog';
import { RemovalButton } from './removal-button';
import { SaveQuestions } from './save-questions';
import { TimeFields } from './time-fields';

const SPACED = { gap: 12 };

/** Without `opened` it makes a new night. */
export function NightEditor({ opened, values }: { opened?: NightView; values: NightFormValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const { setScroller, setContent, anchor, showFirst } = useFieldScroll<FieldName>();
  const { form, night, save, progress, justPublished, notice, ...questions } = useNightForm(opened, values, showFirst);
  const { isDirty } = useFormState({ control: form.control });
  const [uploading, setUploading] = useState(false);
  const [removed, setRemoved] = useState(false);
  const saved = progress === 'saved';
  const inDoubt = progress === 'saving' || progress === 'unanswered';
  const leaving = useLeaveGuard((isDirty || inDoubt) && !saved && !removed);

  useEffect(() => {
    if (removed) navigation.dispatch(StackActions.popTo('MyNights'));
    else if (saved && !justPublished) navigation.goBack();
  }, [saved, justPublished, removed, navigation]);

  const published = night !== undefined && night.status !== 'draft';
  const warning = offline ? t(inDoubt ? 'editor.awaitingAnswer' : 'editor.offline') : notice;
  const buttonState = { disabled: offline || uploading || progress === 'saving' || saved, style: layout.fill };
  const footer = (
    <View style={layout.row}>
      {published ? (
        <Button title={t('editor.saveChanges')} onPress={() => save()} {...buttonState} />
      ) : (
        <>
          <Button title={t('editor.saveDraft')} look="outlined" onPress={() => save('draft')} {...buttonState} />
          <Button title={t('editor.publish')} onPress={() => save('published')} {...buttonState} />
        </>
      )}
    </View>
  );

  return (
    <Screen title={t(night ? 'night.edit' : 'editor.newNight')} footer={footer}>
      {warning && (
        <BannerSlot>
          <Banner text={warning} />
        </BannerSlot>
      )}
      {night?.hasOtherDates && <DateChoice night={night} />}
      <FormProvider {...form}>
        <Page ref={setScroller}>
          <View ref={setContent} collapsable={false} style={SPACED}>
            {night?.status === 'hidden' && <Banner text={t('status.hiddenWhy')} />}
            <Panel ref={anchor('posterUrl', 'title', 'type')}>
              <PosterField onBusy={setUploading} />
              <NightTextField name="title" label={t('editor.title')} hint={t('editor.titleHint')} />
              <TypeField />
            </Panel>
            <Panel ref={anchor('startAt', 'endAt')}>
              <TimeFields lastDate={published && night.weekly ? seriesStartOf(night).localStart : undefined} />
            </Panel>
            <Panel ref={anchor('venueName', 'address', 'place')}>
              <PlaceField />
              <NightTextField name="venueName" label={t('editor.venue')} />
            </Panel>
            <Panel ref={anchor('lineup', 'nextAct')} title={t('night.lineup')}>
              <LineupField />
            </Panel>
            <Panel ref={anchor('description')}>
              <DescriptionField />
            </Panel>
            <Panel ref={anchor('universityIds')}>
              <AudienceField />
            </Panel>
            {night?.hasOtherDates && <RemovalButton night={night} what="date" onRemoved={() => setRemoved(true)} />}
            {night && <RemovalButton night={night} what="night" onRemoved={() => setRemoved(true)} />}
          </View>
        </Page>
      </FormProvider>
      {night && <SaveQuestions night={night} {...questions} />}
      {saved && justPublished && <PublishedDialog night={justPublished} onClose={() => navigation.goBack()} />}
      {leaving && (
        <Confirmation
          title={t('editor.discardTitle')}
          text={t(inDoubt ? 'editor.unanswered' : 'editor.discardWarning')}
          action={t('editor.discard')}
          onConfirm={leaving.leave}
          onClose={leaving.stay}
        />
      )}
    </Screen>
  );
}
