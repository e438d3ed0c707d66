import { APP_NAME } from '@nightlife/contract/vocabulary';
import { useLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { Screen } from '@/components/ui/screen';
import { Pending } from '@/components/ui/states';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useAppSelector } from '@/hooks/use-store';
import { WelcomeScreen } from '@/screens/welcome';
import { accountApi } from '@/services/api/account';
import { catalogApi } from '@/services/api/catalog';
import { selectMe } from '@/services/profile';
import { isSignInLink } from '@/services/sign-in';
import { deferred } from './deferred';
import { MainNavigator } from './main-navigator';

const OnboardingScreen = deferred('screens', 'OnboardingScreen');

/** Welcome and Onboarding stand outside the navigator, so a link that opened the app is still there after them. */
export function Entrance() {
  const { loaded, token } = useAppSelector((state) => state.session);
  const incoming = useLinkingURL();
  const [link, setLink] = useState<string | null>(null);
  if (incoming && incoming !== link && !isSignInLink(incoming)) setLink(incoming);

  if (!loaded) return null;
  return token ? <SignedIn link={link} /> : <WelcomeScreen />;
}

function SignedIn({ link }: { link: string | null }) {
  const query = accountApi.useMeQuery();
  catalogApi.useCitiesQuery();
  const me = useAppSelector(selectMe);
  useKeptFresh(query);

  if (!me) {
    return (
      <Screen kind="alone" title={APP_NAME}>
        <Pending query={query} />
      </Screen>
    );
  }
  const ready = me.onboarded && (me.locationEnabled || me.cityId !== null);
  return ready ? <MainNavigator link={link} /> : <OnboardingScreen />;
}
