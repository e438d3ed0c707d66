import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '@/hooks/use-now';
import { useOffline } from '@/hooks/use-store';
import { GUTTER, layout, themedStyles, useSurfaces } from '@/styles/theme';
import { ageText } from '@/utils/night-text';
import { IconButton } from './button';
import { Banner } from './states';
import { Heading } from './text';

interface ScreenProps {
  title: string;
  /** A tab leaves the foot of the screen to the tab bar, and a pushed screen has a way back. */
  kind?: 'tab' | 'pushed' | 'alone';
  headerEnd?: ReactNode;
  footer?: ReactNode;
  /** When what is shown was loaded, for the Offline banner. */
  loadedAt?: number;
  children: ReactNode;
}

export function Screen({ title, kind = 'pushed', headerEnd, footer, loadedAt, children }: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const offline = useOffline();

  return (
    <KeyboardAvoidingView behavior={Platform.OS === 'web' ? undefined : 'padding'} style={useSurfaces().page}>
      <View style={[styles.chrome, { paddingTop: insets.top }]}>
        <View style={[layout.column, layout.row, styles.header, kind === 'pushed' && styles.besideBack]}>
          {kind === 'pushed' && (
            <IconButton
              repeatable
              icon="chevron-back"
              tone="onChrome"
              label={t('common.back')}
              onPress={() => navigation?.goBack()}
            />
          )}
          <Heading
            level={1}
            size="title"
            tone="onChrome"
            numberOfLines={1}
            style={headerEnd ? styles.wholeTitle : layout.fill}
          >
            {title}
          </Heading>
          {headerEnd}
        </View>
      </View>
      {offline && <OfflineBanner loadedAt={loadedAt} />}
      <View role="main" style={[layout.fill, kind !== 'tab' && { marginBottom: insets.bottom }]}>
        {children}
        {footer && (
          <View style={styles.footer}>
            <View style={[layout.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

function OfflineBanner({ loadedAt }: { loadedAt?: number }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <BannerSlot>
      <Banner
        icon="cloud-offline-outline"
        text={loadedAt ? t('common.offlineSince', { age: ageText(t, loadedAt, now) }) : t('common.offline')}
      />
    </BannerSlot>
  );
}

/** Holds a banner between the header and the content. */
export function BannerSlot({ children }: { children: ReactNode }) {
  return <View style={[layout.column, useStyles().bannerSlot]}>{children}</View>;
}

export function Page({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[layout.column, layout.padded]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  chrome: { backgroundColor: palette.chrome },
  header: { minHeight: 56, paddingHorizontal: GUTTER },
  besideBack: { paddingLeft: 4 },
  wholeTitle: { flexGrow: 1, flexShrink: 0 },
  bannerSlot: { paddingHorizontal: GUTTER, paddingTop: 8 },
  footer: { borderTopWidth: 1, borderTopColor: palette.divider, backgroundColor: palette.surface },
  footerContent: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 6 },
}));
