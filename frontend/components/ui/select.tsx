import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { usePalette, useSurfaces } from '@/styles/theme';

export interface SelectProps {
  label: string;
  options: { id: string; name: string }[];
  value: string;
  onChange: (id: string) => void;
  disabled?: boolean;
}

export function Select({ label, options, value, onChange, disabled }: SelectProps) {
  const { text: color, surface } = usePalette();
  // The phones' own pickers take no border.
  return (
    <View style={useSurfaces().control}>
      <Picker
        aria-label={label}
        selectedValue={value}
        onValueChange={onChange}
        enabled={!disabled}
        dropdownIconColor={color}
        itemStyle={{ color }}
        style={{ color }}
      >
        {options.map(({ id, name }) => (
          <Picker.Item key={id} value={id} label={name} style={{ color, backgroundColor: surface }} />
        ))}
      </Picker>
    </View>
  );
}
