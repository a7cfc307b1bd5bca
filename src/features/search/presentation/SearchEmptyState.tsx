import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonRows } from '@/components/feedback/SkeletonRows';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

interface SearchEmptyStateProps {
  isLoading: boolean;
  hasFilters: boolean;
  onClearFilters: () => void;
}

export function SearchEmptyState({
  isLoading,
  hasFilters,
  onClearFilters,
}: SearchEmptyStateProps): ReactElement {
  const { translate } = useLocalizer();

  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonRows rowCount={6} />
      </Skeleton>
    );
  }

  return (
    <EmptyState
      illustration="search"
      title={translate('search.empty.title')}
      message={translate(hasFilters ? 'search.empty.filteredMessage' : 'search.empty.message')}
    >
      {hasFilters && (
        <ActionButton
          variant="secondary"
          label={translate('search.empty.clearFilters')}
          onPress={onClearFilters}
        />
      )}
    </EmptyState>
  );
}
