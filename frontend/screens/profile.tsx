import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { DeleteAccountButton, RolePanel, SignOutButton } from '@/components/profile/account-actions';
import { AlertsPart } from '@/components/profile/alerts-part';
import { FriendsPart } from '@/components/profile/friends-part';
import { LevelPanel } from '@/components/profile/level-panel';
import { SecurityPanel } from '@/components/profile/security-panel';
import { AlertSettingsPanel, SettingsPanel } from '@/components/profile/settings-panels';
import { ChipChoice } from '@/components/ui/chips';
import { LegalLinks } from '@/components/ui/legal-links';
import { Page, Screen } from '@/components/ui/screen';
import { Banner } from '@/components/ui/states';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useMe } from '@/hooks/use-me';
import { useWaiting } from '@/hooks/use-waiting';
import type { ProfilePart, TabRoutes } from '@/navigation/routes';
import { accountApi } from '@/services/api/account';

function YouPart() {
  const { t } = useTranslation();
  const { suspended } = useMe();
  useKeptFresh(accountApi.useMeQuery());
  return (
    <Page>
      {suspended && <Banner text={t('problems.suspended')} />}
      <LevelPanel />
      <RolePanel />
      <SettingsPanel />
      <AlertSettingsPanel />
      <SecurityPanel />
      <SignOutButton />
      <DeleteAccountButton />
      <LegalLinks pages={['privacy', 'terms', 'delete-account', 'credits']} />
    </Page>
  );
}

export function ProfileScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Profile'>) {
  const { t } = useTranslation();
  const { requests, alerts } = useWaiting();
  const asked = route.params?.part;
  const part: ProfilePart = asked === 'friends' || asked === 'alerts' ? asked : 'you';
  const options = {
    you: t('profile.you'),
    friends: requests ? t('profile.friendsWithRequests', { count: requests }) : t('profile.friends'),
    alerts: alerts ? t('profile.alertsWithNew', { count: alerts }) : t('profile.alerts'),
  };
  return (
    <Screen kind="tab" title={t('tabs.Profile')}>
      <ChipChoice options={options} value={part} onChange={(chosen) => navigation.setParams({ part: chosen })} />
      {part === 'you' && <YouPart />}
      {part === 'friends' && <FriendsPart />}
      {part === 'alerts' && <AlertsPart />}
    </Screen>
  );
}
