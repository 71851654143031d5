import { z } from 'zod';
import { useErrorMessages } from '../../libs/errors';
import { normalizeDigits, removeDirectionMarks } from '../../libs/format';
import { useApiForm, useFieldSchemas, type ApiForm } from '../../libs/forms';
import { useUpdateProfileMutation } from '../../store/api/account.api';
import { useCurrentUser } from '../../store/hooks';
import type { ProfileInput } from '../../types/api.generated';

export type ProfileForm = ApiForm<Required<ProfileInput>>;

/** The signed-in user's profile as a form that saves it. */
export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { name, givenName, country = '', phone = '' } = useCurrentUser();
  const { requiredText } = useFieldSchemas();
  const { getFieldMessage } = useErrorMessages();
  const [updateProfile] = useUpdateProfileMutation();

  return useApiForm({
    schema: z.object({
      name: requiredText,
      givenName: requiredText,
      country: z.string().min(1, getFieldMessage('unknown_country')),
      phone: z
        .string()
        .overwrite(removeDirectionMarks)
        .overwrite(normalizeDigits)
        .trim(),
    }),
    defaultValues: { name, givenName, country, phone },
    async onSubmit(profile) {
      await updateProfile({
        ...profile,
        phone: profile.phone || undefined,
      }).unwrap();
      onSaved?.();
    },
  });
}
