import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { useServerErrors } from '../errors';

interface ApiFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Receives valid values. A rejection is shown on the fields, or as `errors.root`. */
  onSubmit: (values: Values) => Promise<unknown>;
}

export interface ApiForm<Values extends FieldValues>
  extends UseFormReturn<Values> {
  submitForm: () => Promise<void>;
}

/** A form that validates with `schema` and then calls the server. */
export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Values>): ApiForm<Values> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const showServerErrors = useServerErrors(form);
  const { isSubmitting } = form.formState;

  async function submitForm(): Promise<void> {
    // The keyboard's return key stays enabled while the button is busy.
    if (!isSubmitting) {
      await form.handleSubmit(values =>
        onSubmit(values).catch(showServerErrors),
      )();
    }
  }

  return { ...form, submitForm };
}
