import { useId } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { takesTap } from '@/services/second-tap';
import { TOUCH } from '@/styles/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  label: string;
  /** For a control that is meant to be tapped in quick succession, such as Back. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, dimmed while pressed, and deaf to a second tap. */
export function Tappable({ label, role = 'button', style, disabled, repeatable, onPress, ...props }: TappableProps) {
  const control = useId();
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => takesTap({ control, spot: event?.nativeEvent, repeatable }) && onPress?.(event)}
      style={({ pressed }) => [
        { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center', opacity: disabled ? 0.5 : pressed ? 0.7 : 1 },
        style,
      ]}
    />
  );
}
