import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAction } from './useAction';

/**
 * A react-hook-form instance for FormScreen. `onSubmit` receives the values that `schema` parsed,
 * and then the arguments of `submit`.
 */
export const useAppForm = ({ schema, defaultValues, onSubmit }) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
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
