import { useId, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { takesTap } from '@/services/second-tap';
import { layout, usePalette, useSurfaces } from '@/styles/theme';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Heading, Words } from './text';

export function Panel({ title, children, ref }: { title?: string; children: ReactNode; ref?: Ref<View> }) {
  return (
    <View ref={ref} style={[useSurfaces().card, layout.padded]}>
      {title && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

export function IconLine({ icon, large, children }: { icon: IconName; large?: boolean; children: ReactNode }) {
  return (
    <View style={[layout.row, !large && styles.tight]}>
      <Icon name={icon} size={large ? 22 : 15} tone={large ? 'action' : 'hint'} />
      {children}
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress?: () => void;
  /** Controls at its end, which stand beside the tappable part and not inside it. */
  children?: ReactNode;
}

export function Row({ title, detail, icon, onPress, children }: RowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View style={layout.fill}>
        <Words size="label">{title}</Words>
        {detail ? (
          <Words size="detail" tone="hint">
            {detail}
          </Words>
        ) : null}
      </View>
      {onPress && !children && <Icon name="chevron-forward" size={18} tone="hint" />}
    </>
  );
  return (
    <View style={layout.row}>
      {onPress ? (
        <Tappable label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {children}
    </View>
  );
}

/** A row that stands alone in a list. */
export function CardRow({ footer, ...props }: RowProps & { footer?: ReactNode }) {
  return (
    <View style={[useSurfaces().card, styles.card]}>
      <Row {...props} />
      {footer && <View style={[layout.row, styles.footer]}>{footer}</View>}
    </View>
  );
}

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ title, detail, value, onChange, disabled }: SwitchRowProps) {
  const { outline, hint, onChrome, highlight } = usePalette();
  const control = useId();
  const thumb = Platform.OS === 'web' ? { activeThumbColor: highlight } : undefined;
  return (
    <Row title={title} detail={detail}>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={(next) => void (takesTap({ control }) && onChange(next))}
        disabled={disabled}
        trackColor={{ true: outline, false: hint }}
        thumbColor={onChrome}
        {...thumb}
        style={Platform.OS === 'web' && styles.webSwitch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tight: { gap: 5 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 44, paddingVertical: 4 },
  card: { paddingHorizontal: 14, paddingVertical: 6 },
  footer: { justifyContent: 'flex-end', paddingBottom: 6 },
  webSwitch: { height: 26, width: 52 },
});
