import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { PagedList, type PagedQueryResult } from '../../components/layout/PagedList';
import { Column, Row } from '../../components/layout/Stack';
import { RADII } from '../../theme/metrics';
import { ListingTile, TILE_ASPECT_RATIO, type GridItem } from './ListingTile';

const SKELETON_ROW_COUNT = 3;

function TileSkeleton(): ReactElement {
  return (
    <Column gap="sm" isFlexible>
      <SkeletonBlock aspectRatio={TILE_ASPECT_RATIO} borderRadius={RADII.card} />
      <SkeletonBlock width="55%" height={16} />
      <SkeletonBlock width="85%" height={12} />
    </Column>
  );
}

export function GridSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md">
          <TileSkeleton />
          <TileSkeleton />
        </Row>
      ))}
    </Skeleton>
  );
}

interface ListingGridProps {
  query: PagedQueryResult<GridItem>;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** The two-column grid of favourites, search results and a member's listings. */
export function ListingGrid(props: ListingGridProps): ReactElement {
  return (
    <PagedList
      columnCount={2}
      skeleton={<GridSkeleton />}
      renderItem={listing => <ListingTile listing={listing} />}
      {...props}
    />
  );
}
