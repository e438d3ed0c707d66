import { faultsOf, profileChanges } from '@nightlife/contract';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Field, FieldError, TextField } from '@/components/ui/fields';
import { LegalLinks } from '@/components/ui/legal-links';
import { Panel, SwitchRow } from '@/components/ui/rows';
import { useUniversitySearch } from '@/hooks/use-university-search';
import { accountApi } from '@/services/api/account';
import { asRefusal, refusalText } from '@/services/refusals';
import { layout } from '@/styles/theme';
import { certainMatch } from '@/utils/find-universities';
import { UniversityField } from './university-field';

// Three boxes, because a single one cannot tell 01/02 from 02/01.
const DATE_PARTS = [
  ['day', 2],
  ['month', 2],
  ['year', 4],
] as const;

export function AboutYouForm() {
  const { t } = useTranslation();
  const [updateMe, { isLoading }] = accountApi.useUpdateMeMutation();
  const {
    control,
    getValues,
    setValue,
    setError,
    clearErrors,
    formState: { errors },
  } = useForm({
    defaultValues: {
      displayName: '',
      day: '',
      month: '',
      year: '',
      universityIds: [] as string[],
      universityText: '',
      acceptTerms: false,
    },
  });
  const typedUniversity = useWatch({ control, name: 'universityText' });
  const { find } = useUniversitySearch();

  async function submit() {
    clearErrors();
    const { displayName, day, month, year, universityIds, universityText, acceptTerms } = getValues();
    const universityId = universityIds[0] ?? certainMatch(find(universityText))?.id ?? null;
    if (!universityId && universityText.trim())
      return setError('universityText', { message: t('onboarding.universityUnchosen') });
    const birthDate = [year, month, day].map((part) => part.trim().padStart(2, '0')).join('-');
    const parsed = profileChanges.safeParse({ displayName, birthDate, universityId, acceptTerms });
    const error = parsed.data
      ? (await updateMe({ body: parsed.data })).error
      : { code: 'invalid', fields: faultsOf(parsed.error.issues) };
    if (!error) return;
    const { fields } = asRefusal(error);
    if (fields?.displayName)
      setError('displayName', {
        message: t(fields.displayName === 'control_characters' ? 'faults.control_characters' : 'onboarding.nameRule'),
      });
    if (fields?.birthDate) setError('year', { message: t('onboarding.birthRule') });
    if (fields?.acceptTerms) setError('acceptTerms', { message: t('onboarding.termsNeeded') });
    if (!fields?.displayName && !fields?.birthDate && !fields?.acceptTerms)
      setError('root', { message: refusalText(error) });
  }

  return (
    <Panel>
      <Controller
        control={control}
        name="displayName"
        render={({ field }) => (
          <TextField
            label={t('onboarding.name')}
            hint={t('onboarding.nameHint')}
            autoComplete="name"
            autoCapitalize="words"
            value={field.value}
            onChangeText={field.onChange}
            error={errors.displayName?.message}
          />
        )}
      />
      <Field label={t('onboarding.birthDate')} hint={t('onboarding.birthHint')} error={errors.year?.message}>
        <View style={layout.row}>
          {DATE_PARTS.map(([part, digits]) => (
            <View key={part} style={layout.fill}>
              <Controller
                control={control}
                name={part}
                render={({ field }) => (
                  <TextField
                    label={t(`onboarding.${part}`)}
                    inputMode="numeric"
                    maxLength={digits}
                    value={field.value}
                    onChangeText={field.onChange}
                  />
                )}
              />
            </View>
          ))}
        </View>
      </Field>
      <Controller
        control={control}
        name="universityIds"
        render={({ field }) => (
          <UniversityField
            label={t('onboarding.university')}
            chosenIds={field.value}
            onChange={field.onChange}
            text={typedUniversity}
            onChangeText={(text) => {
              clearErrors('universityText');
              setValue('universityText', text);
            }}
            error={errors.universityText?.message}
          />
        )}
      />
      <View>
        <Controller
          control={control}
          name="acceptTerms"
          render={({ field }) => (
            <SwitchRow
              title={t('onboarding.acceptTerms')}
              detail={t('onboarding.termsHint')}
              value={field.value}
              onChange={(on) => {
                clearErrors('acceptTerms');
                field.onChange(on);
              }}
            />
          )}
        />
        <FieldError error={errors.acceptTerms?.message} />
        <LegalLinks pages={['terms', 'privacy']} />
      </View>
      <FieldError error={errors.root?.message} />
      <Button title={t('common.continue')} busy={isLoading} onPress={submit} />
    </Panel>
  );
}
