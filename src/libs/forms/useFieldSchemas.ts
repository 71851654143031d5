import { z } from 'zod';
import { useErrorMessages } from '../errors';
import { removeDirectionMarks } from '../format';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_LONG_TEXT_LENGTH = 4000;
const MAX_SHORT_TEXT_LENGTH = 255;

type FieldKind = 'requiredText' | 'email' | 'password' | 'newPassword' | 'code';

/** The schemas of the fields that several forms share, with translated messages. */
export function useFieldSchemas(): Record<FieldKind, z.ZodString> {
  const { getFieldMessage } = useErrorMessages();
  const requiredMessage = getFieldMessage('required');

  return {
    requiredText: z
      .string()
      .trim()
      .min(1, requiredMessage)
      .max(
        MAX_SHORT_TEXT_LENGTH,
        getFieldMessage('too_long', MAX_SHORT_TEXT_LENGTH),
      ),
    email: z
      .string()
      .overwrite(removeDirectionMarks)
      .trim()
      .toLowerCase()
      .regex(z.regexes.email, getFieldMessage('invalid_email')),
    password: z.string().min(1, requiredMessage),
    newPassword: z
      .string()
      .min(
        MIN_PASSWORD_LENGTH,
        getFieldMessage('too_short', MIN_PASSWORD_LENGTH),
      ),
    code: z.string().length(CODE_LENGTH, requiredMessage),
  };
}
