import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../ui';
import type { TripValues } from './tripValues';

export function NoteField(): ReactElement {
  const { t } = useTranslation('newRequest');
  const { control } = useFormContext<TripValues>();

  return (
    <FormTextField
      control={control}
      name="note"
      label={t('note.label')}
      placeholder={t('note.placeholder')}
      hint={t('note.hint')}
      multiline
    />
  );
}
