import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** While `hasChanges`, asks before the enclosing screen closes. */
export function DiscardChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement {
  const { t } = useTranslation(['components', 'common']);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isDestructive
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('common:discard')}
      cancelLabel={t('discardChanges.keepEditing')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
