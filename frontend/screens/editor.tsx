import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { NightEditor } from '@/components/editor/night-editor';
import { NotAllowed } from '@/components/ui/not-allowed';
import { Screen } from '@/components/ui/screen';
import { Pending } from '@/components/ui/states';
import { useMe } from '@/hooks/use-me';
import type { ScreenProps } from '@/navigation/routes';
import { organizingApi } from '@/services/api/organizing';
import { copyOf, valuesOf } from '@/utils/night-form-values';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { id: editedId, date, copyOf: copiedId } = route.params ?? {};
  const id = editedId ?? copiedId;
  const query = organizingApi.useEditedNightQuery(id ? { id, date } : skipToken);
  const night = query.currentData;

  if (role === 'student' || night?.own === false) return <NotAllowed title={t('night.edit')} />;
  if (id && !night) {
    return (
      <Screen title={t('night.edit')}>
        <Pending query={query} />
      </Screen>
    );
  }
  if (night && !editedId) return <NightEditor key={id} values={copyOf(night)} />;
  return <NightEditor key={`${id} ${date}`} opened={night} values={valuesOf(night)} />;
}
