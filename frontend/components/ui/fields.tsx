import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette, useSurfaces } from '@/styles/theme';
import { Icon, type IconName } from './icon';
import { Words } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error?: string }) {
  return error ? (
    <Words role="alert" size="detail" tone="danger">
      {error}
    </Words>
  ) : null;
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Words size="label">{label}</Words>
      {children}
      <FieldError error={error} />
      {hint && (
        <Words size="detail" tone="hint">
          {hint}
        </Words>
      )}
    </View>
  );
}

export function TextField({
  label,
  hint,
  error,
  icon,
  style,
  ...input
}: FieldProps & TextInputProps & { icon?: IconName }) {
  const palette = usePalette();
  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.hint}
          {...input}
          style={[
            useSurfaces().control,
            Boolean(error) && { borderColor: palette.danger },
            input.multiline && styles.multiline,
            icon && styles.besideIcon,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="hint" />
          </View>
        )}
      </View>
    </Field>
  );
}

export function SearchField(props: FieldProps & TextInputProps & { placeholder: string }) {
  return (
    <TextField
      icon="search"
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={200}
      {...props}
    />
  );
}

interface SelectProps extends FieldProps {
  /** Shown while nothing is chosen. */
  prompt: string;
  options: { id: string; name: string }[];
  value: string | null | undefined;
  onChange: (id: string) => void;
  disabled?: boolean;
}

export function SelectField({ prompt, options, value, onChange, disabled, ...field }: SelectProps) {
  const { text, surface } = usePalette();
  const { control } = useSurfaces();
  const itemStyle = { color: text, backgroundColor: surface };
  const picker = (
    <Picker
      aria-label={field.label}
      selectedValue={value ?? ''}
      onValueChange={(id) => id && onChange(id)}
      enabled={!disabled}
      dropdownIconColor={text}
      itemStyle={{ color: text }}
      style={Platform.OS === 'web' ? control : { color: text }}
    >
      {!value && <Picker.Item value="" label={prompt} style={itemStyle} />}
      {options.map(({ id, name }) => (
        <Picker.Item key={id} value={id} label={name} style={itemStyle} />
      ))}
    </Picker>
  );
  // The phones' own pickers take no border.
  return <Field {...field}>{Platform.OS === 'web' ? picker : <View style={control}>{picker}</View>}</Field>;
}

const styles = StyleSheet.create({
  field: { gap: 5 },
  icon: { position: 'absolute', top: 0, bottom: 0, left: 13, justifyContent: 'center', pointerEvents: 'none' },
  besideIcon: { paddingLeft: 42 },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});
