import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette, useSurfaces } from '@/styles/theme';
import { Icon, type IconName } from './icon';
import { Select, type SelectProps } from './select';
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

interface SelectFieldProps extends FieldProps, Omit<SelectProps, 'value'> {
  /** Shown while nothing is chosen. */
  prompt: string;
  value: string | null | undefined;
}

export function SelectField({ prompt, options, value, onChange, disabled, ...field }: SelectFieldProps) {
  return (
    <Field {...field}>
      <Select
        label={field.label}
        options={value ? options : [{ id: '', name: prompt }, ...options]}
        value={value ?? ''}
        onChange={(id) => id && onChange(id)}
        disabled={disabled}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 5 },
  icon: { position: 'absolute', top: 0, bottom: 0, left: 13, justifyContent: 'center', pointerEvents: 'none' },
  besideIcon: { paddingLeft: 42 },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});
