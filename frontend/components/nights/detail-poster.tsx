import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import type { NightView } from '@/services/api/nights';
import { takesTap } from '@/services/second-tap';
import { layout, RADII, themedStyles } from '@/styles/theme';
import { posterSource } from './poster';

/** A night's poster, which fills the screen on a tap. */
export function DetailPoster({ night }: { night: NightView }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [enlarged, setEnlarged] = useState(false);
  const thumbnail = posterSource(night.thumbnailUrl);
  if (!thumbnail) return null;

  const label = t('night.poster', { title: night.title });
  const close = () => setEnlarged(false);
  const poster = (
    <Image
      accessibilityLabel={label}
      source={posterSource(night.posterUrl) ?? thumbnail}
      contentFit="contain"
      style={layout.fill}
    />
  );
  return (
    <>
      <Tappable label={t('night.enlarge')} onPress={() => setEnlarged(true)} style={styles.frame}>
        <Image accessibilityLabel="" aria-hidden source={thumbnail} blurRadius={24} style={styles.backdrop} />
        {poster}
        <View style={styles.hint}>
          <Icon name="expand-outline" size={18} tone="onChrome" />
        </View>
      </Tappable>
      {enlarged && (
        <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={close}>
          <View style={[styles.wholeScreen, { paddingTop: top, paddingBottom: bottom }]}>
            <View style={styles.closeRow}>
              <IconButton icon="close" tone="onChrome" label={t('common.close')} onPress={close} />
            </View>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={(event) => takesTap({ control: 'poster', spot: event.nativeEvent }) && close()}
              style={layout.fill}
            >
              {poster}
            </Pressable>
          </View>
        </Modal>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { height: 260, overflow: 'hidden', borderRadius: RADII.card, backgroundColor: palette.chrome },
  backdrop: { position: 'absolute', width: '100%', height: '100%', opacity: 0.55 },
  hint: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    padding: 7,
    borderRadius: RADII.pill,
    backgroundColor: palette.scrim,
  },
  wholeScreen: { flex: 1, backgroundColor: palette.chrome },
  closeRow: { alignItems: 'flex-end', padding: 6 },
}));
