import { RADII, usePalette } from '@/styles/theme';
import type { WallClockInputProps } from './wall-clock-input';

export function WallClockInput({ label, value, onChange, disabled }: WallClockInputProps) {
  const { text, surface, outline } = usePalette();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="2999-12-31T23:59"
      value={value}
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      style={{
        height: 46,
        padding: '0 14px',
        font: '16px system-ui, sans-serif',
        color: text,
        background: surface,
        border: `1px solid ${outline}`,
        borderRadius: RADII.control,
      }}
    />
  );
}
