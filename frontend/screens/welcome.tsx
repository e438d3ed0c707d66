import { APP_NAME } from '@nightlife/contract/vocabulary';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { LegalLinks } from '@/components/ui/legal-links';
import { IconLine } from '@/components/ui/rows';
import { Banner } from '@/components/ui/states';
import { Heading, Words } from '@/components/ui/text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { refusalText } from '@/services/refusals';
import { beginSignIn } from '@/services/sign-in';
import { layout, themedStyles, useSurfaces } from '@/styles/theme';

const PROMISES = [
  ['nearest', 'navigate'],
  ['friends', 'people'],
  ['artists', 'musical-notes'],
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const farewell = useAppSelector((state) => state.session.farewell);
  const [failure, setFailure] = useState<unknown>();
  const [busy, setBusy] = useState(false);

  async function signIn() {
    setFailure(undefined);
    setBusy(true);
    await dispatch(beginSignIn()).catch(setFailure);
    setBusy(false);
  }

  return (
    <ScrollView role="main" style={useSurfaces().page} contentContainerStyle={{ flexGrow: 1 }}>
      <View style={[styles.hero, { paddingTop: insets.top + 16 }]}>
        <Image accessibilityLabel="" source={require('@/assets/mark.png')} style={styles.mark} />
        <Words size="label" tone="onChromeHint">
          {APP_NAME}
        </Words>
        <Heading level={1} size="hero" tone="onChrome" style={layout.centred}>
          {t('welcome.title')}
        </Heading>
      </View>
      <View style={[styles.body, { paddingBottom: insets.bottom + 8 }]}>
        {PROMISES.map(([promise, icon]) => (
          <IconLine key={promise} large icon={icon}>
            <Words style={layout.fill}>{t(`welcome.${promise}`)}</Words>
          </IconLine>
        ))}
        {failure !== undefined ? (
          <Banner text={refusalText(failure)} />
        ) : (
          farewell && <Banner text={t(`welcome.${farewell}`)} />
        )}
        <Button
          title={t(failure ? 'common.retry' : 'common.continue')}
          busy={busy}
          onPress={signIn}
          style={{ minHeight: 52 }}
        />
        <Words size="detail" tone="hint" style={layout.centred}>
          {t('welcome.smallPrint')}
        </Words>
        <LegalLinks />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 32,
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
    backgroundColor: palette.chrome,
  },
  mark: { width: 200, height: 200 },
  body: { width: '100%', maxWidth: 460, alignSelf: 'center', padding: 24, gap: 18 },
}));
