import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout, RADII, usePalette, type Palette } from '@/styles/theme';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Words } from './text';

const LOOKS = {
  filled: { fill: 'action', border: 'action', ink: 'onAction' },
  outlined: { fill: 'surface', border: 'action', ink: 'action' },
  highlighted: { fill: 'highlight', border: 'highlight', ink: 'onHighlight' },
  danger: { fill: 'danger', border: 'danger', ink: 'onDanger' },
  quiet: { fill: 'page', border: 'page', ink: 'hint' },
  dangerOutlined: { fill: 'surface', border: 'danger', ink: 'danger' },
} satisfies Record<string, Record<string, keyof Palette>>;

interface ButtonProps extends Omit<TappableProps, 'label'> {
  title: string;
  /** For screen readers, when the title alone does not say what it acts on. */
  label?: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({ title, label = title, look = 'filled', icon, busy, disabled, style, ...props }: ButtonProps) {
  const palette = usePalette();
  const { fill, border, ink } = LOOKS[look];
  return (
    <Tappable
      {...props}
      label={label}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: palette[fill], borderColor: palette[border] }, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[ink]} /> : icon && <Icon name={icon} tone={ink} />}
      <Words size="label" tone={ink} style={[layout.shrink, layout.centred]}>
        {title}
      </Words>
    </Tappable>
  );
}

export function IconButton({ icon, tone, ...props }: TappableProps & { icon: IconName; tone?: keyof Palette }) {
  return (
    <Tappable {...props} style={styles.iconButton}>
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1.5,
    borderRadius: RADII.control,
  },
  iconButton: { alignItems: 'center' },
});
