import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCardSkeleton } from '../../components/agency';
import { PagedList } from '../../components/data';
import {
  ConfirmSheet,
  EmptyState,
  Header,
  Screen,
  useSheet,
  useToast,
} from '../../components/ui';
import { useErrorMessages } from '../../libs/errors';
import { isolateLtr } from '../../libs/format';
import {
  useCompleteDeletionMutation,
  useListDeletionRequestsInfiniteQuery,
} from '../../store/api/review.api';
import { useIsOnline } from '../../store/hooks';
import type { DeletionRequest } from '../../types/api.generated';
import { DeletionRequestCard } from './DeletionRequestCard';

export function DeletionsScreen(): ReactElement {
  const { t } = useTranslation('reviewer');
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const query = useListDeletionRequestsInfiniteQuery();
  const [completeDeletion, completion] = useCompleteDeletionMutation();
  const sheet = useSheet();
  const [selectedRequest, setSelectedRequest] = useState<DeletionRequest>();

  function openSheet(deletionRequest: DeletionRequest): void {
    completion.reset();
    setSelectedRequest(deletionRequest);
    sheet.open();
  }

  async function confirmDeletion({ id }: DeletionRequest): Promise<void> {
    const { error } = await completeDeletion(id);
    if (!error) {
      sheet.close();
      showToast(t('deletions.done'));
    }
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
        <ConfirmSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title={t('deletions.confirmTitle')}
          message={t('deletions.confirmMessage', {
            email: isolateLtr(selectedRequest.email),
          })}
          confirmLabel={t('deletions.confirm')}
          isDestructive
          isLoading={completion.isLoading}
          isConfirmDisabled={!isOnline}
          error={completion.error && getErrorMessage(completion.error)}
          onConfirm={() => confirmDeletion(selectedRequest)}
        />
      )}
    </Screen>
  );
}
