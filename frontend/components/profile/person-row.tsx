import type { FriendCircle, Person } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/dialog';
import { CardRow } from '@/components/ui/rows';
import { useAttempt } from '@/hooks/use-attempt';
import { friendsApi } from '@/services/api/friends';

/** A person, with whatever can be done next between them and the viewer. */
export function PersonRow({ person: { id, displayName, tag }, circle }: { person: Person; circle: FriendCircle }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [removing, setRemoving] = useState(false);
  const [request, requesting] = friendsApi.useRequestFriendMutation();
  const [answer, answering] = friendsApi.useAnswerFriendMutation();
  const [remove, removal] = friendsApi.useRemoveFriendMutation();
  const working = requesting.isLoading || answering.isLoading || removal.isLoading;

  const action = (name: 'add' | 'accept' | 'decline' | 'withdraw' | 'remove', onPress: () => unknown) => (
    <Button
      title={t(`friends.${name}`)}
      label={`${t(`friends.${name}`)} ${displayName}`}
      look={name === 'add' || name === 'accept' ? 'filled' : 'outlined'}
      disabled={working}
      onPress={onPress}
    />
  );

  function actions() {
    const requestId = circle.incoming.find(({ user }) => user.id === id)?.requestId;
    if (requestId) {
      return (
        <>
          {action('decline', () => attempt(answer({ id: requestId, body: { status: 'declined' } })))}
          {action('accept', () => attempt(answer({ id: requestId, body: { status: 'accepted' } })))}
        </>
      );
    }
    if (circle.friends.some((friend) => friend.id === id)) return action('remove', () => setRemoving(true));
    if (circle.outgoing.some(({ user }) => user.id === id))
      return action('withdraw', () => attempt(remove({ userId: id })));
    return action('add', () => attempt(request({ body: { userId: id } })));
  }

  return (
    <CardRow title={displayName} detail={`#${tag}`}>
      {actions()}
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
