import { useTranslation } from 'react-i18next';
import { Panel } from '@/components/ui/rows';
import { Page, Screen } from '@/components/ui/screen';
import { Words } from '@/components/ui/text';

const TOPICS = ['stored', 'seen', 'location', 'limits', 'deletion', 'credits'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.privacy')}>
      <Page>
        {TOPICS.map((topic) => (
          <Panel key={topic} title={t(`privacy.${topic}Title`)}>
            <Words>{t(`privacy.${topic}`)}</Words>
          </Panel>
        ))}
      </Page>
    </Screen>
  );
}
