import type { Artist } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useAttempt } from '@/hooks/use-attempt';
import { useOffline } from '@/hooks/use-store';
import { artistsApi } from '@/services/api/artists';

export function FollowButton({ artist: { id, name, following } }: { artist: Artist }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const offline = useOffline();
  const [setFollowing, { isLoading }] = artistsApi.useSetFollowingMutation();
  return (
    <Button
      title={t(following ? 'artists.following' : 'artists.follow')}
      label={t(following ? 'artists.unfollowNamed' : 'artists.followNamed', { name })}
      icon={following ? 'checkmark' : 'add'}
      look={following ? 'filled' : 'outlined'}
      busy={isLoading}
      disabled={offline}
      onPress={() => attempt(setFollowing({ id, following: !following }))}
    />
  );
}
