import { useBrowserControlStyle } from '@/components/ui/browser-control';
import type { WallClockInputProps } from './wall-clock-input';

export function WallClockInput({ label, value, onChange, disabled }: WallClockInputProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="2999-12-31T23:59"
      value={value}
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      style={useBrowserControlStyle()}
    />
  );
}
