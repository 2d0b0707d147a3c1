import { ApiError } from '@data/api/errors';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { useShowError } from '../hooks/useShowError';

/**
 * Returns the form's submit handler. When `submitValues` throws, the form keeps its input: the
 * server's field errors appear at their fields, and any other failure as a toast.
 *
 * @param formFieldsByRequestField names the form field of each request field whose name differs.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<void>,
  formFieldsByRequestField: Record<string, Path<Values>> = {},
): () => Promise<void> {
  const showError = useShowError();
  const { isSubmitting } = form.formState;

  function showSubmitError(error: unknown): void {
    const fieldErrors = Object.entries((error instanceof ApiError && error.body.fieldErrors) || {})
      .map(([field, message]) => ({
        name: formFieldsByRequestField[field] ?? (field as Path<Values>),
        message,
      }))
      .filter(({ name }) => name in form.getValues());
    fieldErrors.forEach(({ name, message }) => form.setError(name, { message }));
    if (fieldErrors.length === 0) {
      showError(error);
    }
  }

  return async () => {
    if (!isSubmitting) {
      await form.handleSubmit(values => submitValues(values).catch(showSubmitError))();
    }
  };
}
