import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@tebdila/domain/schemas/conversation';
import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/base/IconButton';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Column, Row } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { Avatar } from '../../components/member/Avatar';
import { MemberName } from '../../components/member/MemberName';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII, SCREEN_MARGIN, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { DealNextStep } from '../deals/DealNextStep';
import { useListingTitleFormatter } from '../deals/use-listing-title-formatter';
import { ChatMenu } from './ChatMenu';

function MemberLink({ member }: { member: PublicUser }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDuration, formatWilaya } = useFormatters();
  const wilayaName = member.wilaya === null ? null : formatWilaya(member.wilaya);
  const subtitle =
    member.avgReplyMinutes === null
      ? wilayaName
      : t('chat.usuallyReplies', { duration: formatDuration(member.avgReplyMinutes) });

  return (
    <Touchable
      disabled={member.isDeleted}
      onPress={() => navigation.navigate('MemberProfile', { userId: member.id })}
      style={styles.link}
    >
      <Avatar member={member} />
      <Column isFlexible>
        <MemberName member={member} />
        {!member.isDeleted && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

function ListingStrip({ conversation }: { conversation: Conversation }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const formatListingTitle = useListingTitleFormatter();
  const { listing } = conversation;

  return (
    <Row gap="sm" style={styles.strip}>
      <Touchable
        disabled={listing.status === 'deleted'}
        onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
        style={styles.link}
      >
        <Thumbnail url={listing.photo} size={40} />
        <Column isFlexible>
          <Text variant="caption" numberOfLines={1}>
            {formatListingTitle(listing)}
          </Text>
          <Text variant="label" numberOfLines={1}>
            {formatPrice(listing.priceDzd)}
          </Text>
        </Column>
      </Touchable>
      <DealNextStep conversation={conversation} />
    </Row>
  );
}

/** Holds the back button only until `conversation` has loaded. */
export function ChatHeader({ conversation }: { conversation: Conversation | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Column style={styles.header}>
      <Row style={styles.bar}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {conversation && <MemberLink member={conversation.otherMember} />}
        {conversation && !conversation.otherMember.isDeleted && (
          <ChatMenu member={conversation.otherMember} />
        )}
      </Row>
      {conversation && <ListingStrip conversation={conversation} />}
      <OfflineBanner />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  bar: { paddingHorizontal: SPACING.xs, paddingVertical: 6 },
  link: { flex: 1, minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 10 },
  strip: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 10,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
}));
