import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type IconName } from '../../components/ui';
import type { MarketView } from '../../types/api.generated';

const VIEW_ICONS: Record<MarketView, IconName> = {
  all: 'storefront-outline',
  no_offer: 'check-all',
  closing_soon: 'timer-outline',
  pools: 'account-group-outline',
};

interface MarketEmptyStateProps {
  view: MarketView;
  hasFilters: boolean;
  onClearFilters: () => void;
  onShowAll: () => void;
}

export function MarketEmptyState({
  view,
  hasFilters,
  onClearFilters,
  onShowAll,
}: MarketEmptyStateProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);

  if (hasFilters) {
    return (
      <EmptyState
        icon="filter-off-outline"
        tone="neutral"
        title={t('empty.filtered.title')}
        message={t('empty.filtered.message')}
        action={{
          label: t('common:clearFilters'),
          variant: 'outline',
          onPress: onClearFilters,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={VIEW_ICONS[view]}
      title={t(`empty.${view}.title`)}
      message={t(`empty.${view}.message`)}
      action={
        view === 'all' ? undefined : { label: t('showAll'), onPress: onShowAll }
      }
    />
  );
}
