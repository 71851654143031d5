import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../libs/theme';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Sheet } from './Sheet';
import type { BaseSheetProps } from './SheetModal';

interface ConfirmSheetProps extends BaseSheetProps {
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  /** Does not close the sheet, so that the caller can show `isLoading` and `error` in it. */
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('components');

  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('notNow')}
          variant="subtle"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
