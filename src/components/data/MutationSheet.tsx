import {
  useEffect,
  useEffectEvent,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { ConfirmSheet, useToast } from '../ui';
import { useErrorMessages } from '../../libs/errors';
import { useIsOnline } from '../../store/hooks';

interface MutationSheetProps
  extends Omit<
    ComponentProps<typeof ConfirmSheet>,
    'error' | 'isLoading' | 'isConfirmDisabled'
  > {
  /** The result of the RTK Query mutation that `onConfirm` starts. */
  mutation: {
    error?: unknown;
    isLoading: boolean;
    isSuccess: boolean;
    reset: () => void;
  };
  successMessage?: string;
}

/** A confirmation that shows its mutation's progress and error, and closes on success. */
export function MutationSheet({
  mutation,
  successMessage,
  onClose,
  ...sheetProps
}: MutationSheetProps): ReactElement {
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const isOnline = useIsOnline();

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  const handleSuccess = useEffectEvent(() => {
    closeSheet();
    if (successMessage) {
      showToast(successMessage);
    }
  });

  useEffect(() => {
    if (mutation.isSuccess) {
      handleSuccess();
    }
  }, [mutation.isSuccess]);

  return (
    <ConfirmSheet
      {...sheetProps}
      onClose={closeSheet}
      isLoading={mutation.isLoading}
      isConfirmDisabled={!isOnline}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
    />
  );
}
