import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SubmitButton } from '../../components/data';
import { Footer, Text, useSheet } from '../../components/ui';
import type { AgencyAction, AgencyReview } from '../../types/api.generated';
import { AGENCY_ACTIONS } from './agencyActions';
import { DecisionSheet } from './DecisionSheet';

interface DecisionFooterProps {
  review: AgencyReview;
  /** Lets the screen refetch, so that the sheet counts the current live offers. */
  onOpenSheet: () => void;
}

export function DecisionFooter({
  review,
  onOpenSheet,
}: DecisionFooterProps): ReactElement {
  const { t } = useTranslation('reviewer');
  const sheet = useSheet();
  const [selectedAction, setSelectedAction] = useState<AgencyAction>();

  function openSheet(action: AgencyAction): void {
    setSelectedAction(action);
    sheet.open();
    onOpenSheet();
  }

  return (
    <Footer style={styles.footer}>
      {review.allowedActions.length === 0 && (
        <Text
          variant="subhead"
          color="textMuted"
          align="center"
          style={styles.item}
        >
          {t('review.awaitingResubmission')}
        </Text>
      )}
      {review.allowedActions.map(action => (
        <SubmitButton
          key={action}
          variant={AGENCY_ACTIONS[action].isDestructive ? 'outline' : 'primary'}
          icon={AGENCY_ACTIONS[action].icon}
          label={t(`${action}.action`)}
          onPress={() => openSheet(action)}
          style={styles.item}
        />
      ))}
      {selectedAction && (
        <DecisionSheet
          key={selectedAction}
          action={selectedAction}
          review={review}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  // The server lists the main action first, and it belongs at the end edge.
  footer: { flexDirection: 'row-reverse' },
  item: { flex: 1 },
});
