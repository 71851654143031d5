import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { useGetCurrentUserQuery } from '../../store/api/account.api';
import { useCurrentUser } from '../../store/hooks';
import type { Agency } from '../../types/api.generated';
import { usePullToRefresh } from '../data';
import { Button, Card, EmptyState, InfoRow } from '../ui';
import { DetailRow } from './DetailRow';
import { LicenceDetails } from './LicenceDetails';
import { ReasonNotice } from './ReasonNotice';

interface ContentProps {
  agency: Agency;
}

/** Replaces Market's content while the user's agency is not verified. `useUserSync` keeps it live. */
export function AgencyStatusView(): ReactElement {
  const { agency } = useCurrentUser();
  const refreshControl = usePullToRefresh(useGetCurrentUserQuery().refetch);

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {agency?.status === 'pending' && <PendingContent agency={agency} />}
      {agency?.status === 'rejected' && <RejectedContent agency={agency} />}
      {agency?.status === 'suspended' && <SuspendedContent agency={agency} />}
    </ScrollView>
  );
}

function PendingContent({ agency }: ContentProps): ReactElement {
  const { t } = useTranslation('agency');
  const { formatDate } = useFormatters();

  return (
    <View style={styles.stack}>
      <EmptyState
        icon="timer-sand"
        title={t('pending.title')}
        message={t('pending.message')}
      />
      <Card>
        <LicenceDetails agency={agency} />
        <DetailRow
          icon="calendar-outline"
          label={t('submittedAt')}
          value={formatDate(agency.submittedAt)}
        />
      </Card>
    </View>
  );
}

function RejectedContent({ agency }: ContentProps): ReactElement {
  const { t } = useTranslation('agency');
  const navigation = useNavigation();

  return (
    <View style={styles.stack}>
      <EmptyState
        icon="file-document-alert-outline"
        tone="danger"
        title={t('rejected.title')}
        message={t('rejected.message')}
      />
      <ReasonNotice reason={agency.rejectReason} />
      <Button
        label={t('rejected.resubmit')}
        onPress={() => navigation.navigate('AgencyResubmission')}
      />
    </View>
  );
}

function SuspendedContent({ agency }: ContentProps): ReactElement {
  const { t } = useTranslation('agency');

  return (
    <View style={styles.stack}>
      <EmptyState
        icon="pause-circle-outline"
        tone="danger"
        title={t('suspended.title')}
        message={t('suspended.message')}
      />
      <ReasonNotice reason={agency.rejectReason} />
      <Card>
        <InfoRow
          icon="tag-off-outline"
          title={t('suspended.offersTitle')}
          description={t('suspended.offersMessage')}
        />
        <InfoRow
          icon="ticket-confirmation-outline"
          title={t('suspended.bookingsTitle')}
          description={t('suspended.bookingsMessage')}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  stack: { gap: spacing.md },
});
