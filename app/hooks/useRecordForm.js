import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { showError } from '../components/Toast';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * A form that starts with `values`, converts them with `parseValues`, validates the result with a
 * domain `schema`, and passes it to `saveRecord`. Values with a `version` belong to a stored
 * record: the form follows changes to them, but only while the user has changed nothing.
 */
export function useRecordForm({
  schema,
  values,
  parseValues = (input) => input,
  saveRecord,
  onSaved,
}) {
  const form = useForm({
    defaultValues: values,
    resolver: (input, ...rest) => yupResolver(schema)(parseValues(input), ...rest),
  });
  const { isDirty, isSubmitting } = form.formState;
  const [savedRecord, setSavedRecord] = useState(null);
  useDiscardGuard(isDirty);

  const showStoredValues = useEffectEvent(() => form.reset(values));
  useEffect(() => {
    if (!isDirty && values.version !== undefined) showStoredValues();
  }, [isDirty, values.version, values.tempUnit]);

  // In an effect, so that the discard guard is already off when `onSaved` navigates.
  const notifySaved = useEffectEvent(() => onSaved(savedRecord));
  useEffect(() => {
    if (savedRecord) notifySaved();
  }, [savedRecord]);

  function showSaveError(error) {
    const names = Object.keys(error.fields ?? {}).filter((name) => name in values);
    names.forEach((name) => form.setError(name, { type: error.code }, { shouldFocus: true }));
    if (names.length === 0) showError(error);
    if (error.code === 'stale_version') form.reset();
  }

  const submitForm = form.handleSubmit(async (record) => {
    try {
      const response = await saveRecord(record);
      form.reset(form.getValues());
      setSavedRecord(response);
    } catch (error) {
      showSaveError(error);
    }
  });

  return { ...form, submitForm, isSubmitting };
}
