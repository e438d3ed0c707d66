import { useTranslation } from 'react-i18next';
import { InviteButton } from '@/components/profile/invite-button';
import { PersonRow } from '@/components/profile/person-row';
import { Page, Screen } from '@/components/ui/screen';
import { Notice, Pending } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useMe } from '@/hooks/use-me';
import type { ScreenProps } from '@/navigation/routes';
import { friendsApi } from '@/services/api/friends';
import { isMissing } from '@/services/refusals';

/** What an invitation link opens: its sender's row, as a search would show it. */
export function InviteScreen({ route: { params } }: ScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const me = useMe();
  const sender = friendsApi.usePersonQuery({ id: params.id });
  const friends = friendsApi.useFriendsQuery();
  const [person, circle] = [sender.currentData, friends.data];
  useKeptFresh(sender);

  function content() {
    if (isMissing(sender.error)) return <Notice icon="person-add" text={t('friends.goneInvitation')} />;
    if (!person || !circle) return <Pending query={person ? friends : sender} />;
    if (person.id === me.id)
      return (
        <Notice icon="person-add" text={t('friends.ownInvitation')}>
          <InviteButton />
        </Notice>
      );
    return (
      <>
        <PersonRow person={person} circle={circle} blocked={false} />
        {!circle.friends.some(({ id }) => id === person.id) && <Words tone="hint">{t('friends.invitationHint')}</Words>}
      </>
    );
  }

  return (
    <Screen title={t('friends.invitation')}>
      <Page>{content()}</Page>
    </Screen>
  );
}
