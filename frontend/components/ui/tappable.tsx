import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from '@/styles/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Tappable({ label, role = 'button', style, disabled, ...props }: TappableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center', opacity: disabled ? 0.5 : pressed ? 0.7 : 1 },
        style,
      ]}
    />
  );
}
