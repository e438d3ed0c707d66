import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Confirmation, Dialog } from '@/components/ui/dialog';
import { FieldError, SelectField, TextField } from '@/components/ui/fields';
import { useCities } from '@/hooks/use-me';
import { moderationApi, type CatalogName } from '@/services/api/moderation';
import { asRefusal, faultText, refusalText } from '@/services/refusals';
import { readNumber } from '@/utils/coordinates';
import { MergeDialog } from './merge-dialog';

type FieldName = 'name' | 'shortName' | 'lat' | 'lng' | 'cityId' | 'aliases';
export type CatalogRow = { id?: string } & Partial<Record<FieldName, string | number | string[]>>;

const FIELDS: Record<CatalogName, FieldName[]> = {
  cities: ['name', 'lat', 'lng'],
  universities: ['name', 'shortName', 'cityId', 'aliases'],
  artists: ['name'],
};
const isNumeric = (field: FieldName) => field === 'lat' || field === 'lng';

export function CatalogRowDialog({
  catalog,
  row,
  onClose,
}: {
  catalog: CatalogName;
  row: CatalogRow;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const cities = useCities();
  // The row as it was shown when typing began, and after a conflict as it now stands.
  const [shown, setShown] = useState(row);
  const [typed, setTyped] = useState<CatalogRow>({});
  const [step, setStep] = useState<'deleting' | 'merging'>();
  const [save, { isLoading, error }] = moderationApi.useSaveCatalogRowMutation();
  const [remove, removal] = moderationApi.useDeleteCatalogRowMutation();
  const { id } = row;
  const { code, fields } = asRefusal(error);
  const conflict = code === 'wrong_state';
  const base = conflict ? row : shown;
  const values = { ...base, ...typed };
  const textOf = (field: FieldName) => [values[field] ?? ''].flat().join('\n');
  const closeUnlessRefused = async (request: Promise<{ error?: unknown }>) => void ((await request).error || onClose());

  if (step === 'merging' && id) return <MergeDialog artist={{ id, name: String(row.name) }} onClose={onClose} />;
  if (step === 'deleting' && id) {
    return (
      <Confirmation
        title={t('common.removeNamed', { name: row.name })}
        text={t(catalog === 'artists' ? 'moderation.removeArtistWarning' : 'moderation.deleteWarning')}
        action={t('common.delete')}
        request={removal}
        onConfirm={() => closeUnlessRefused(remove({ catalog, id }))}
        onClose={() => setStep(undefined)}
      />
    );
  }

  function valueOf(field: FieldName) {
    if (field === 'aliases')
      return textOf(field)
        .split('\n')
        .filter((line) => line.trim());
    // An empty number goes as empty text, so that the server names it as missing and does not keep the old one.
    return isNumeric(field) ? (readNumber(textOf(field)) ?? '') : textOf(field);
  }
  function submit() {
    const body = Object.fromEntries(FIELDS[catalog].map((field) => [field, valueOf(field)]));
    const was = Object.fromEntries(FIELDS[catalog].map((field) => [field, base[field]]));
    setShown(base);
    return closeUnlessRefused(save({ catalog, id, body: id ? { ...body, was } : body }));
  }
  return (
    <Dialog title={t(id ? 'moderation.editRow' : 'moderation.add')} onClose={onClose}>
      {FIELDS[catalog].map((field) => {
        const fault = faultText(error, field);
        const onChange = (text: string) => setTyped({ ...typed, [field]: text });
        return field === 'cityId' ? (
          <SelectField
            key={field}
            label={t('place.city')}
            prompt={t('place.chooseCity')}
            options={cities ?? []}
            value={textOf(field)}
            onChange={onChange}
            error={fault}
          />
        ) : (
          <TextField
            key={field}
            label={t(`moderation.${field}`)}
            multiline={field === 'aliases'}
            keyboardType={isNumeric(field) ? 'numbers-and-punctuation' : 'default'}
            value={textOf(field)}
            onChangeText={onChange}
            error={fault}
          />
        );
      })}
      <FieldError error={conflict ? t('moderation.rowChanged') : error && !fields ? refusalText(error) : undefined} />
      <Button title={t('common.save')} busy={isLoading} onPress={submit} />
      {id && catalog === 'artists' && (
        <Button title={t('moderation.merge')} look="outlined" onPress={() => setStep('merging')} />
      )}
      {id && <Button title={t('common.delete')} look="dangerOutlined" onPress={() => setStep('deleting')} />}
    </Dialog>
  );
}
