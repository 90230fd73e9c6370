import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Stack';
import { ListingStatusTag } from '../../components/listing/ListingStatusTag';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../theme/metrics';
import { useListingTitleFormatter } from '../deals/use-listing-title-formatter';
import { ConversationRow } from './ConversationRow';
import type { ListingGroup } from './listing-groups';

interface ListingGroupCardProps {
  group: ListingGroup;
  userId: string;
}

export function ListingGroupCard({ group, userId }: ListingGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, joinParts } = useFormatters();
  const formatListingTitle = useListingTitleFormatter();
  const nowMs = useNow();
  const role = t(group.sellerId === userId ? 'inbox.filters.selling' : 'inbox.filters.buying');

  return (
    <Card style={styles.card}>
      <Touchable
        disabled={group.status === 'deleted'}
        onPress={() => navigation.navigate('ListingDetail', { listingId: group.id })}
      >
        <Row gap="md" style={styles.listing}>
          <Thumbnail url={group.photo} />
          <Column isFlexible>
            <Text variant="label" numberOfLines={1}>
              {formatListingTitle(group)}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {joinParts(role, formatPrice(group.priceDzd))}
            </Text>
          </Column>
          {group.status !== 'active' && <ListingStatusTag status={group.status} />}
        </Row>
      </Touchable>
      <Divider />
      <Column style={styles.conversations}>
        {group.conversations.map(conversation => (
          <ConversationRow key={conversation.id} conversation={conversation} userId={userId} nowMs={nowMs} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 0 },
  listing: { paddingTop: 14, paddingBottom: SPACING.md },
  conversations: { paddingVertical: 6 },
});
