import { useTranslation } from 'react-i18next';
import { Screen } from './screen';
import { Notice } from './states';

/** In place of a screen that someone without its role reached by a link. */
export function NotAllowed({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <Notice icon="lock-closed-outline" text={t('problems.not_allowed')} />
    </Screen>
  );
}
