import { Image, type ImageProps } from 'expo-image';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { SERVER_URL } from '@/services/server-address';
import { RADII, themedStyles } from '@/styles/theme';

export const posterSource = (path: string | null) => (path ? { uri: SERVER_URL + path } : undefined);

export function Thumbnail({
  path,
  contentFit = 'cover',
}: {
  path: string | null;
  contentFit?: ImageProps['contentFit'];
}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {path ? (
        <Image
          accessibilityLabel=""
          source={posterSource(path)}
          recyclingKey={path}
          contentFit={contentFit}
          style={styles.picture}
        />
      ) : (
        <Icon name="image-outline" size={24} tone="hint" />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    width: 72,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: palette.tint,
  },
  picture: { position: 'absolute', width: '100%', height: '100%' },
}));
