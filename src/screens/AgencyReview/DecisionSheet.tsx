import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  ConfirmSheet,
  FormTextField,
  Notice,
  useToast,
} from '../../components/ui';
import { isolateText } from '../../libs/format';
import { MAX_LONG_TEXT_LENGTH, useApiForm } from '../../libs/forms';
import { useUpdateAgencyStatusMutation } from '../../store/api/review.api';
import { useIsOnline } from '../../store/hooks';
import type { AgencyAction, AgencyReview } from '../../types/api.generated';
import { AGENCY_ACTIONS } from './agencyActions';

interface DecisionSheetProps {
  action: AgencyAction;
  review: AgencyReview;
  isOpen: boolean;
  onClose: () => void;
}

export function DecisionSheet({
  action,
  review: { agency, liveOfferCount },
  isOpen,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('reviewer');
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [updateAgencyStatus] = useUpdateAgencyStatusMutation();
  const { status, isDestructive } = AGENCY_ACTIONS[action];
  const isReasonRequired = action === 'reject';
  const reasonSchema = z.string().trim();
  const form = useApiForm({
    schema: z.object({
      reason: isReasonRequired
        ? reasonSchema.min(1, t('reason.required'))
        : reasonSchema,
    }),
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      const data = { status, reason: reason || undefined };
      await updateAgencyStatus({ id: agency.id, data }).unwrap();
      onClose();
      showToast(t(`${action}.done`));
    },
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`${action}.title`)}
      message={t(`${action}.message`, { name: isolateText(agency.legalName) })}
      confirmLabel={t(`${action}.confirm`)}
      isDestructive={isDestructive}
      isLoading={form.formState.isSubmitting}
      isConfirmDisabled={!isOnline}
      error={form.formState.errors.root?.message}
      onConfirm={form.submitForm}
    >
      {action === 'suspend' && (
        <Notice
          tone={liveOfferCount > 0 ? 'accent' : 'neutral'}
          icon="tag-off-outline"
          message={
            liveOfferCount > 0
              ? t('suspend.withdrawnOffers', { count: liveOfferCount })
              : t('suspend.noOffers')
          }
        />
      )}
      {isDestructive && (
        <FormTextField
          control={form.control}
          name="reason"
          label={t(isReasonRequired ? 'reason.label' : 'reason.optionalLabel')}
          hint={t('reason.hint')}
          multiline
          maxLength={MAX_LONG_TEXT_LENGTH}
        />
      )}
    </ConfirmSheet>
  );
}
