import { Text, type TextProps } from 'react-native';
import { TYPE, usePalette, type Palette } from '@/styles/theme';

interface WordsProps extends TextProps {
  size?: keyof typeof TYPE;
  tone?: keyof Palette;
}

export function Words({ size = 'body', tone = 'text', style, ...props }: WordsProps) {
  return <Text {...props} style={[TYPE[size], { color: usePalette()[tone] }, style]} />;
}

export function Heading({ level = 2, size = 'heading', ...props }: WordsProps & { level?: 1 | 2 | 3 }) {
  return <Words role="heading" aria-level={level} size={size} {...props} />;
}
