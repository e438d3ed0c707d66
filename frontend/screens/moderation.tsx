import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogEditor } from '@/components/moderation/catalog-editor';
import { ReportQueue } from '@/components/moderation/report-queue';
import { ChipChoice } from '@/components/ui/chips';
import { Screen } from '@/components/ui/screen';
import type { CatalogName } from '@/services/api/moderation';

export function ModerationScreen() {
  const { t } = useTranslation();
  const [part, setPart] = useState<'reports' | CatalogName>('reports');
  const options = {
    reports: t('moderation.reports'),
    cities: t('moderation.cities'),
    universities: t('moderation.universities'),
    artists: t('moderation.artists'),
  };
  return (
    <Screen title={t('profile.moderation')}>
      <ChipChoice options={options} value={part} onChange={setPart} />
      {part === 'reports' ? <ReportQueue /> : <CatalogEditor key={part} catalog={part} />}
    </Screen>
  );
}
