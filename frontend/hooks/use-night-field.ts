import { useController, useFormContext, type PathValue } from 'react-hook-form';
import type { NightFormValues } from '@/utils/night-form-values';
import { useOffline } from './use-store';

/** One field of the night form. Changing it clears its error, and offline it is disabled. */
export function useNightField<Name extends keyof NightFormValues>(name: Name) {
  const { control, clearErrors, setError } = useFormContext<NightFormValues>();
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value as NightFormValues[Name],
    error: fieldState.error?.message,
    disabled: useOffline(),
    onChange(value: NightFormValues[Name]) {
      clearErrors(name);
      field.onChange(value as PathValue<NightFormValues, Name>);
    },
    refuse: (message: string) => setError(name, { message }),
  };
}
