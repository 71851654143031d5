import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { useCopyText } from './useCopyText';

interface CopyButtonProps {
  /** The name of the copied value, such as "Passport number". */
  name: string;
  text: string;
}

export function CopyButton({ name, text }: CopyButtonProps): ReactElement {
  const { t } = useTranslation('bookings');
  const copyText = useCopyText();

  return (
    <IconButton
      icon="content-copy"
      iconSize={20}
      label={t('copy', { name })}
      onPress={() => copyText(text)}
    />
  );
}
