import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AgencyCard,
  AgencyHeading,
  AgencySkeleton,
  DetailRow,
  LicenceDetails,
} from '../../components/agency';
import { QueryScrollView, QueryView } from '../../components/data';
import {
  Card,
  Header,
  Notice,
  Screen,
  SectionTitle,
} from '../../components/ui';
import { useFormatters } from '../../libs/format';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetAgencyReviewQuery } from '../../store/api/review.api';
import { DecisionFooter } from './DecisionFooter';
import { DecisionHistory } from './DecisionHistory';
import { LicenceFileView } from './LicenceFileView';

export function AgencyReviewScreen({
  navigation,
  route,
}: StackScreenProps<'AgencyReview'>): ReactElement {
  const { t } = useTranslation(['reviewer', 'agency', 'auth']);
  const { formatDate } = useFormatters();
  const query = useGetAgencyReviewQuery(route.params.agencyId);

  return (
    <Screen>
      <Header title={t('review.title')} onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<AgencySkeleton />}>
        {review => (
          <>
            <QueryScrollView query={query}>
              <AgencyHeading agency={review.agency} />
              {review.duplicates.length > 0 && (
                <Notice
                  tone="accent"
                  title={t('review.duplicateTitle')}
                  message={t('review.duplicateMessage')}
                />
              )}
              {review.duplicates.map(duplicate => (
                <AgencyCard
                  key={duplicate.id}
                  agency={duplicate}
                  onPress={() =>
                    navigation.push('AgencyReview', { agencyId: duplicate.id })
                  }
                />
              ))}
              <SectionTitle title={t('agency:profile.licence')} />
              <Card>
                <LicenceDetails agency={review.agency} hasLegalName={false} />
                <LicenceFileView
                  key={review.licenceFile.id}
                  file={review.licenceFile}
                />
              </Card>
              <SectionTitle title={t('review.applicant')} />
              <Card>
                <DetailRow
                  icon="account-outline"
                  label={t('auth:profile.name')}
                  value={review.agentName}
                />
                <DetailRow
                  icon="email-outline"
                  label={t('auth:email')}
                  value={review.agentEmail}
                />
                <DetailRow
                  icon="calendar-outline"
                  label={t('agency:submittedAt')}
                  value={formatDate(review.agency.submittedAt)}
                />
              </Card>
              <SectionTitle title={t('history.title')} />
              <DecisionHistory decisions={review.decisions} />
            </QueryScrollView>
            <DecisionFooter review={review} onOpenSheet={query.refetch} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
