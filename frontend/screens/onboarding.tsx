import { useTranslation } from 'react-i18next';
import { PlaceChoices } from '@/components/place/place-choices';
import { AboutYouForm } from '@/components/profile/about-you-form';
import { DeleteAccountButton, SignOutButton } from '@/components/profile/account-actions';
import { Panel } from '@/components/ui/rows';
import { Page, Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/use-me';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { onboarded } = useMe();
  return (
    <Screen kind="alone" title={t(onboarded ? 'place.title' : 'onboarding.title')}>
      <Page>
        {onboarded ? (
          <Panel>
            <PlaceChoices />
          </Panel>
        ) : (
          <AboutYouForm />
        )}
        <SignOutButton />
        <DeleteAccountButton />
      </Page>
    </Screen>
  );
}
