import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCardSkeleton } from '../../components/agency';
import { MutationSheet, PagedList } from '../../components/data';
import { EmptyState, Header, Screen, useSheet } from '../../components/ui';
import { isolateLtr } from '../../libs/format';
import { useRefetchOnFocus } from '../../navigation/useRefetchOnFocus';
import {
  useCompleteDeletionMutation,
  useListDeletionRequestsInfiniteQuery,
} from '../../store/api/review.api';
import type { DeletionRequest } from '../../types/api.generated';
import { DeletionRequestCard } from './DeletionRequestCard';

export function DeletionsScreen(): ReactElement {
  const { t } = useTranslation('reviewer');
  const query = useListDeletionRequestsInfiniteQuery();
  useRefetchOnFocus(query.refetch);
  const [completeDeletion, completion] = useCompleteDeletionMutation();
  const sheet = useSheet();
  const [selectedRequest, setSelectedRequest] = useState<DeletionRequest>();

  function openSheet(deletionRequest: DeletionRequest): void {
    setSelectedRequest(deletionRequest);
    sheet.open();
  }

  return (
    <Screen>
      <Header title={t('deletions.title')} />
      <PagedList
        query={query}
        getKey={deletionRequest => deletionRequest.id}
        renderItem={deletionRequest => (
          <DeletionRequestCard
            deletionRequest={deletionRequest}
            onComplete={() => openSheet(deletionRequest)}
          />
        )}
        itemSkeleton={<SummaryCardSkeleton />}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('deletions.emptyTitle')}
            message={t('deletions.emptyMessage')}
          />
        }
      />
      {selectedRequest && (
        <MutationSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title={t('deletions.confirmTitle')}
          message={t('deletions.confirmMessage', {
            email: isolateLtr(selectedRequest.email),
          })}
          confirmLabel={t('deletions.confirm')}
          isDestructive
          successMessage={t('deletions.done')}
          mutation={completion}
          onConfirm={() => completeDeletion(selectedRequest.id)}
        />
      )}
    </Screen>
  );
}
