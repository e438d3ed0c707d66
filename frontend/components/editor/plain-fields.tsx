import type { NightType } from '@nightlife/contract';
import { LIMITS, NIGHT_TYPES } from '@nightlife/contract/vocabulary';
import { useTranslation } from 'react-i18next';
import { UniversityField } from '@/components/profile/university-field';
import { SelectField, TextField } from '@/components/ui/fields';
import { SwitchRow } from '@/components/ui/rows';
import { useNightField } from '@/hooks/use-night-field';

export function NightTextField({ name, label, hint }: { name: 'title' | 'venueName'; label: string; hint?: string }) {
  const { value, onChange, error, disabled } = useNightField(name);
  return (
    <TextField label={label} hint={hint} value={value} onChangeText={onChange} error={error} editable={!disabled} />
  );
}

export function DescriptionField() {
  const { t } = useTranslation();
  const { value, onChange, error, disabled } = useNightField('description');
  return (
    <TextField
      multiline
      label={t('editor.description')}
      hint={`${value.length}/${LIMITS.description}`}
      value={value}
      onChangeText={onChange}
      error={error}
      editable={!disabled}
    />
  );
}

export function TypeField() {
  const { t } = useTranslation();
  const { value, onChange, error, disabled } = useNightField('type');
  const options = NIGHT_TYPES.map((id) => ({ id, name: t(`types.${id}`) }));
  return (
    <SelectField
      label={t('editor.type')}
      prompt={t('editor.chooseType')}
      options={options}
      value={value}
      onChange={(id) => onChange(id as NightType)}
      error={error}
      disabled={disabled}
    />
  );
}

export function AudienceField() {
  const { t } = useTranslation();
  const { value, onChange, error, disabled } = useNightField('universityIds');
  const typed = useNightField('nextUniversity');
  return (
    <>
      <SwitchRow
        title={t('editor.limited')}
        detail={t('editor.limitedHint')}
        value={value !== null}
        onChange={(limited) => onChange(limited ? [] : null)}
        disabled={disabled}
      />
      {value && (
        <UniversityField
          many
          label={t('editor.addUniversity')}
          text={typed.value}
          onChangeText={typed.onChange}
          chosenIds={value}
          onChange={onChange}
          error={error}
          disabled={disabled}
        />
      )}
    </>
  );
}
