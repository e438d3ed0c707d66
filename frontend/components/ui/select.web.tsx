import { useBrowserControlStyle } from './browser-control';
import type { SelectProps } from './select';

// The picker library's own web version brings all of react-native-web into the first load.
export function Select({ label, options, value, onChange, disabled }: SelectProps) {
  return (
    <select
      aria-label={label}
      value={value}
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      style={useBrowserControlStyle()}
    >
      {options.map(({ id, name }) => (
        <option key={id} value={id}>
          {name}
        </option>
      ))}
    </select>
  );
}
