import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow, Notice } from '../../components/ui';
import { isolateText, useFormatters } from '../../libs/format';
import type { AgencyDecision } from '../../types/api.generated';
import { AGENCY_ACTIONS, getDecisionAction } from './agencyActions';

export function DecisionHistory({
  decisions,
}: {
  decisions: AgencyDecision[];
}): ReactElement {
  const { t } = useTranslation('reviewer');
  const { formatDate, formatTime, joinFacts } = useFormatters();

  return (
    <Card>
      {decisions.length === 0 && (
        <InfoRow
          icon="history"
          title={t('history.emptyTitle')}
          description={t('history.emptyMessage')}
        />
      )}
      {decisions.map(decision => {
        const action = getDecisionAction(decision);
        const { icon, isDestructive } = AGENCY_ACTIONS[action];
        const reviewerName =
          decision.reviewerName || t('history.deletedReviewer');
        return (
          <Fragment key={decision.id}>
            <InfoRow
              icon={icon}
              tone={isDestructive ? 'danger' : 'success'}
              title={t(`${action}.decision`)}
              description={joinFacts([
                isolateText(reviewerName),
                formatDate(decision.createdAt),
                formatTime(decision.createdAt),
              ])}
            />
            {decision.reason ? (
              <Notice
                icon="message-outline"
                message={isolateText(decision.reason)}
              />
            ) : null}
          </Fragment>
        );
      })}
    </Card>
  );
}
