import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useDependencies } from '../../services/dependencies';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation('common');
  const { clipboard } = useDependencies();
  const showToast = useToast();

  return async text => {
    await clipboard.setText(text);
    showToast(t('copied'));
  };
}
