import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PassportRules } from '../../libs/passports';
import { SectionTitle } from '../ui';
import { DocumentFields } from './DocumentFields';
import { HolderFields } from './HolderFields';
import type { PassportFormState } from './usePassportForm';

interface PassportFieldsProps {
  form: PassportFormState;
  rules: PassportRules;
}

export function PassportFields({
  form,
  rules,
}: PassportFieldsProps): ReactElement {
  const { t } = useTranslation('passports');

  return (
    <>
      <HolderFields form={form} rules={rules} />
      <SectionTitle size="small" title={t('document')} />
      <DocumentFields form={form} rules={rules} />
    </>
  );
}
