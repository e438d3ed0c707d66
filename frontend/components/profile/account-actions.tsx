import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/dialog';
import { Panel, Row } from '@/components/ui/rows';
import { useMe } from '@/hooks/use-me';
import { useAppDispatch } from '@/hooks/use-store';
import { useWaiting } from '@/hooks/use-waiting';
import { accountApi } from '@/services/api/account';
import { showPath } from '@/services/page-address';
import { signOut } from '@/services/sign-out';
import { sessionEnded } from '@/store/session';

export function RolePanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const { cases } = useWaiting();
  const [askingTerms, setAskingTerms] = useState(false);
  const [becomeOrganizer, request] = accountApi.useBecomeOrganizerMutation();

  async function accept() {
    if ((await becomeOrganizer({ body: { acceptTerms: true } })).error) return;
    setAskingTerms(false);
    navigation.navigate('MyNights');
  }
  return (
    <Panel>
      <View>
        {role === 'student' ? (
          <Row icon="calendar-outline" title={t('profile.becomeOrganizer')} onPress={() => setAskingTerms(true)} />
        ) : (
          <Row icon="calendar-outline" title={t('profile.myNights')} onPress={() => navigation.navigate('MyNights')} />
        )}
        {role === 'moderator' && (
          <Row
            icon="shield-checkmark-outline"
            title={t('profile.moderation')}
            detail={cases > 0 ? t('tabs.waiting', { total: cases }) : undefined}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </View>
      {askingTerms && (
        <Confirmation
          harmless
          title={t('profile.becomeOrganizer')}
          text={t('profile.terms')}
          action={t('profile.acceptTerms')}
          request={request}
          onConfirm={accept}
          onClose={() => setAskingTerms(false)}
        />
      )}
    </Panel>
  );
}

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return <Button title={t('profile.signOut')} look="outlined" onPress={() => dispatch(signOut())} />;
}

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const [deleteMe, request] = accountApi.useDeleteMeMutation();

  async function confirm() {
    if ((await deleteMe()).error) return;
    dispatch(sessionEnded('deleted'));
    showPath('/');
  }
  return (
    <>
      <Button title={t('profile.deleteAccount')} look="dangerOutlined" onPress={() => setAsking(true)} />
      {asking && (
        <Confirmation
          title={t('profile.deleteAccount')}
          text={t('profile.deleteWarning')}
          action={t('common.delete')}
          request={request}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
