import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useMe } from '@/hooks/use-me';
import { useAppDispatch } from '@/hooks/use-store';
import { inviteFriend } from '@/services/share';

export function InviteButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, suspended } = useMe();
  if (suspended) return null;
  return (
    <Button
      title={t('share.invite')}
      icon="share-social-outline"
      look="outlined"
      onPress={() => dispatch(inviteFriend(id))}
    />
  );
}
