import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../libs/errors';
import { useIsOnline } from '../../store/hooks';
import { Notice } from '../ui';
import type { QueryResult } from '../../store/api/queryResult';

/** Says that the cached data on screen could not be refreshed. Offline, the banner says so. */
export function RefetchErrorNotice({
  query,
}: {
  query: QueryResult<unknown>;
}): ReactElement | null {
  const { t } = useTranslation('common');
  const { getErrorMessage } = useErrorMessages();
  const isOnline = useIsOnline();

  if (!isOnline || !query.isError || query.currentData === undefined) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}
