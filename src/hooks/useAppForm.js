import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAction } from './useAction';

/**
 * A react-hook-form instance for FormScreen. `onSubmit` receives the values that `schema` parsed,
 * and then the arguments of `submit`. With `isStoredRecord`, fields that the user has not changed
 * follow `defaultValues`, so that a save does not undo an edit that syncs while the form is open.
 */
export const useAppForm = ({ schema, defaultValues, isStoredRecord = false, onSubmit }) => {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    ...(isStoredRecord && { values: defaultValues, resetOptions: { keepDirtyValues: true } }),
  });
  const submission = useAction(
    (...submitArguments) => form.handleSubmit((values) => onSubmit(values, ...submitArguments))(),
    { hasInlineError: true },
  );
  return {
    ...form,
    submit: submission.run,
    isSubmitting: submission.isRunning,
    submitError: submission.error,
  };
};
