import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { getErrorMessage, isApiError } from '../services/api';

/**
 * Routes a failed save to the form. `showServerError` puts the message under the form field named
 * by the error's `field`; any other error becomes `formError`, which the next submit clears.
 * `fieldNames` maps API field names to form field names where they differ.
 */
export function useServerError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldNames: Partial<Record<string, FieldPath<Values>>> = {},
): { formError: string | undefined; showServerError: (error: unknown) => void } {
  const { errors } = useFormState({ control: form.control });

  const findFieldName = (error: unknown): FieldPath<Values> | undefined => {
    if (!isApiError(error) || !error.field) return undefined;
    const isFormField = error.field in form.getValues();
    return (
      fieldNames[error.field] ?? (isFormField ? (error.field as FieldPath<Values>) : undefined)
    );
  };

  const showServerError = (error: unknown): void => {
    const fieldError = { type: 'server', message: getErrorMessage(error) };
    form.setError(findFieldName(error) ?? 'root.server', fieldError, { shouldFocus: true });
  };

  return { formError: errors.root?.server?.message, showServerError };
}
