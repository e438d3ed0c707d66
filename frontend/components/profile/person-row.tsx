import type { FriendCircle, Person } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/dialog';
import { CardRow } from '@/components/ui/rows';
import { useAttempt } from '@/hooks/use-attempt';
import { friendsApi } from '@/services/api/friends';
import { PersonMenu } from './person-menu';

/** A person, with whatever can be done next between them and the viewer. */
export function PersonRow({ person, circle, blocked }: { person: Person; circle: FriendCircle; blocked: boolean }) {
  const { id, displayName, tag } = person;
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [removing, setRemoving] = useState(false);
  const [request, requesting] = friendsApi.useRequestFriendMutation();
  const [answer, answering] = friendsApi.useAnswerFriendMutation();
  const [remove, removal] = friendsApi.useRemoveFriendMutation();
  const [unblock, unblocking] = friendsApi.useUnblockMutation();
  const working = [requesting, answering, removal, unblocking].some(({ isLoading }) => isLoading);

  const action = (name: 'add' | 'accept' | 'decline' | 'withdraw' | 'remove' | 'unblock', onPress: () => unknown) => (
    <Button
      title={t(`friends.${name}`)}
      label={`${t(`friends.${name}`)} ${displayName}`}
      look={name === 'add' || name === 'accept' ? 'filled' : 'outlined'}
      disabled={working}
      onPress={onPress}
    />
  );

  const requestId = circle.incoming.find(({ user }) => user.id === id)?.requestId;
  // Two buttons and the menu would leave no room for the name.
  const answers = requestId && (
    <>
      {action('decline', () => attempt(answer({ id: requestId, body: { status: 'declined' } })))}
      {action('accept', () => attempt(answer({ id: requestId, body: { status: 'accepted' } })))}
    </>
  );

  function nextStep() {
    if (blocked) return action('unblock', () => attempt(unblock({ userId: id })));
    if (circle.friends.some((friend) => friend.id === id)) return action('remove', () => setRemoving(true));
    if (circle.outgoing.some(({ user }) => user.id === id))
      return action('withdraw', () => attempt(remove({ userId: id })));
    return action('add', () => attempt(request({ body: { userId: id } })));
  }

  return (
    <CardRow title={displayName} detail={`#${tag}`} footer={answers}>
      {!answers && nextStep()}
      <PersonMenu person={person} blocked={blocked} />
      {removing && (
        <Confirmation
          title={t('common.removeNamed', { name: displayName })}
          text={t('friends.removeWarning')}
          action={t('friends.remove')}
          request={removal}
          onConfirm={async () => setRemoving(Boolean((await remove({ userId: id })).error))}
          onClose={() => setRemoving(false)}
        />
      )}
    </CardRow>
  );
}
