import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import type { PagedQueryResult } from '../../components/layout/PagedList';

/** Pages a list inside a sheet, where a virtualised list cannot nest. */
export function LoadMoreButton({ query }: { query: PagedQueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      label={t(query.error ? 'common.retry' : 'deals.showMore')}
      variant="link"
      isCompact
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
