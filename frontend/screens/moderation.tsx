import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogEditor } from '@/components/moderation/catalog-editor';
import { Decisions, HiddenNights, ReportQueue, Suspensions } from '@/components/moderation/lists';
import { ChipChoice } from '@/components/ui/chips';
import { NotAllowed } from '@/components/ui/not-allowed';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/use-me';

const PARTS = {
  reports: <ReportQueue />,
  hidden: <HiddenNights />,
  suspensions: <Suspensions />,
  decisions: <Decisions />,
  cities: <CatalogEditor key="cities" catalog="cities" />,
  universities: <CatalogEditor key="universities" catalog="universities" />,
  artists: <CatalogEditor key="artists" catalog="artists" />,
};
type Part = keyof typeof PARTS;

export function ModerationScreen() {
  const { t } = useTranslation();
  const { role } = useMe();
  const [part, setPart] = useState<Part>('reports');
  if (role !== 'moderator') return <NotAllowed title={t('profile.moderation')} />;

  const names = (Object.keys(PARTS) as Part[]).map((name) => [name, t(`moderation.${name}`)]);
  return (
    <Screen title={t('profile.moderation')}>
      <ChipChoice options={Object.fromEntries(names) as Record<Part, string>} value={part} onChange={setPart} />
      {PARTS[part]}
    </Screen>
  );
}
