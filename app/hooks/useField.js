import { useController } from 'react-hook-form';

/** A form's field. It ignores input during a save, since the form resets when the save ends. */
export function useField(name) {
  const { field, fieldState, formState } = useController({ name });
  const { isSubmitting } = formState;
  return {
    ...field,
    isInvalid: fieldState.invalid,
    onChange(value) {
      if (!isSubmitting) field.onChange(value);
    },
  };
}
