import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateText } from '../../libs/format';
import { Notice } from '../ui';

/** The reviewer's reason for a rejection or a suspension, if there is one. */
export function ReasonNotice({
  reason,
}: {
  reason: string | undefined;
}): ReactElement | null {
  const { t } = useTranslation('agency');

  if (!reason) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="message-alert-outline"
      title={t('reviewerReason')}
      message={isolateText(reason)}
    />
  );
}
