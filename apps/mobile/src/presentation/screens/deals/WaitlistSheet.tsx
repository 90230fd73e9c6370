import { useNavigation } from '@react-navigation/native';
import { WAITLIST_RESERVATION_TTL_HOURS } from '@tebdila/domain/limits';
import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { WaitlistEntry } from '@tebdila/domain/schemas/waitlist';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeleteWaitlistEntryMutation, useListWaitingMembersQuery } from '../../../data/api/waitlists-api';
import { IconButton } from '../../components/base/IconButton';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Stack';
import { Avatar } from '../../components/member/Avatar';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING } from '../../theme/metrics';
import { MemberSummary } from '../safety/MemberSummary';
import { CompactQueryContent } from './CompactQueryContent';

interface WaitlistSheetProps {
  listingId: string;
  onClose: () => void;
}

function EntryRemovalSheet({
  listingId,
  member,
  onClose,
}: WaitlistSheetProps & { member: PublicUser }): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const [deleteEntry] = useDeleteWaitlistEntryMutation();
  const name = formatMemberName(member);
  return (
    <ConfirmationSheet
      title={t('waitlist.removal.title', { name })}
      headerStart={<Avatar member={member} />}
      consequences={[
        { icon: 'user-minus', text: t('waitlist.removal.losesPosition', { name }) },
        { icon: 'users', text: t('waitlist.rejoinsLast') },
      ]}
      confirmLabel={t('waitlist.removal.confirm')}
      confirmVariant="danger"
      onConfirm={() => deleteEntry({ listingId, userId: member.id }).unwrap()}
      onClose={onClose}
    />
  );
}

/** The seller's view of a waiting list. */
export function WaitlistSheet({ listingId, onClose }: WaitlistSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMemberName } = useFormatters();
  const query = useListWaitingMembersQuery(listingId);
  const [memberToRemove, setMemberToRemove] = useState<PublicUser | null>(null);
  if (memberToRemove) {
    return (
      <EntryRemovalSheet
        listingId={listingId}
        member={memberToRemove}
        onClose={() => setMemberToRemove(null)}
      />
    );
  }

  function renderEntry({ id, position, member }: WaitlistEntry): ReactElement {
    const name = formatMemberName(member);
    return (
      <Row key={id} gap="sm">
        <Text variant="label" color="muted" isCentered style={styles.position}>
          {position}
        </Text>
        <Touchable
          role="link"
          aria-label={name}
          onPress={() => navigation.navigate('MemberProfile', { userId: member.id })}
          style={styles.member}
        >
          <MemberSummary member={member} />
        </Touchable>
        <IconButton
          icon="user-minus"
          label={t('waitlist.removal.label', { name })}
          onPress={() => setMemberToRemove(member)}
        />
      </Row>
    );
  }

  return (
    <Sheet title={t('waitlist.title')} onClose={onClose}>
      <Notice
        tone="primary"
        icon="bell-ring"
        message={t('waitlist.sellerHint', { hours: WAITLIST_RESERVATION_TTL_HOURS })}
      />
      <CompactQueryContent query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(renderEntry)
          ) : (
            <Notice tone="neutral" icon="users" message={t('waitlist.nobody')} />
          )
        }
      </CompactQueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({ position: { minWidth: SPACING.xl }, member: { flex: 1 } });
