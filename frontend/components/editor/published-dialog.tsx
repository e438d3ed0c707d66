import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Words } from '@/components/ui/text';
import { useAppDispatch } from '@/hooks/use-store';
import type { NightView } from '@/services/api/nights';
import { shareNight } from '@/services/share';
import { layout } from '@/styles/theme';

export function PublishedDialog({ night, onClose }: { night: NightView; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Dialog title={t('editor.published')} onClose={onClose}>
      <Words>{t(night.universityIds?.length ? 'share.publishedLimited' : 'share.publishedOpen')}</Words>
      <View style={layout.row}>
        <Button title={t('common.done')} look="outlined" onPress={onClose} style={layout.fill} />
        <Button
          title={t('share.share')}
          icon="share-social-outline"
          onPress={() => dispatch(shareNight(night))}
          style={layout.fill}
        />
      </View>
    </Dialog>
  );
}
