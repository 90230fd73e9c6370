import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import type { QueryResult } from '../../components/feedback/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Column } from '../../components/layout/Stack';
import { RADII, SIZES } from '../../theme/metrics';

interface CompactQueryContentProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** `QueryContent` with loading and error states that are small enough for a sheet or a card. */
export function CompactQueryContent<Data>({ query, children }: CompactQueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return (
      <Column gap="sm">
        <ErrorNotice error={query.error} />
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          variant="neutral"
          isCompact
          onPress={query.refetch}
        />
      </Column>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={16} width="40%" />
      <SkeletonBlock height={SIZES.control} borderRadius={RADII.field} />
      <SkeletonBlock height={SIZES.control} borderRadius={RADII.field} />
    </Skeleton>
  );
}
