import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from './errors';

/**
 * Returns the press handler of a form's submit button. When `save` fails, each server message
 * appears under its field, or in `formState.errors.root` when the form has no such field.
 */
export function createSubmitHandler<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): () => void {
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {})
        .map(([path, message]) => ({ name: path.replace(/\..*/, '') as Path<Input>, message }))
        .filter(({ name }) => name in form.getValues());
      fieldErrors.forEach(({ name, message }, index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
      if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    }
  });
  return () => void submit();
}
