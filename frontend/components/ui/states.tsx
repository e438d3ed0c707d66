import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { refusalText } from '@/services/refusals';
import { GUTTER, layout, RADII, themedStyles, usePalette, useSurfaces } from '@/styles/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Words } from './text';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={usePalette().action}
      style={useStyles().notice}
    />
  );
}

/** An empty state, with what to do next as its children. */
export function Notice({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <View style={styles.halo}>
        <Icon name={icon} size={30} />
      </View>
      <Words style={layout.centred}>{text}</Words>
      {children && <View style={[layout.wrap, styles.actions]}>{children}</View>}
    </View>
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Notice icon="alert-circle-outline" text={refusalText(error)}>
      <Button title={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </Notice>
  );
}

export function Crashed({ resetErrorBoundary }: { resetErrorBoundary: () => void }) {
  return (
    <View style={[useSurfaces().page, { justifyContent: 'center' }]}>
      <Failure error={undefined} onRetry={resetErrorBoundary} />
    </View>
  );
}

/** What stands in for a query's data until there is some. */
export function Pending({ query }: { query: { error?: unknown; isFetching: boolean; refetch: () => unknown } }) {
  return query.error && !query.isFetching ? <Failure error={query.error} onRetry={query.refetch} /> : <Loading />;
}

export function Banner({
  icon = 'alert-circle-outline',
  text,
  children,
}: {
  icon?: IconName;
  text: string;
  children?: ReactNode;
}) {
  return (
    <View role="status" style={[layout.row, useStyles().banner]}>
      <Icon name={icon} size={18} tone="onBanner" />
      <Words size="label" tone="onBanner" style={layout.fill}>
        {text}
      </Words>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { alignItems: 'center', gap: 14, paddingVertical: 28, paddingHorizontal: GUTTER },
  halo: { padding: 16, borderRadius: RADII.pill, backgroundColor: palette.tint },
  actions: { justifyContent: 'center' },
  banner: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADII.banner, backgroundColor: palette.banner },
}));
