import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import { Avatar } from '../../components/member/Avatar';
import { MemberName } from '../../components/member/MemberName';
import { Rating } from '../../components/member/Rating';
import { ReliabilityTag } from '../../components/member/ReliabilityTag';
import { SIZES } from '../../theme/metrics';

interface MemberSummaryProps {
  member: PublicUser;
  /** Replaces the member's rating and reliability under the name. */
  detail?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function MemberSummary({ member, detail, children }: MemberSummaryProps): ReactElement {
  return (
    <Row gap="md">
      <Avatar member={member} size={SIZES.touchTarget} />
      <Column gap="xs" isFlexible>
        <MemberName member={member} />
        {detail === undefined ? (
          <Row gap="sm" style={styles.reputation}>
            <Rating member={member} />
            <ReliabilityTag level={member.reliability} />
          </Row>
        ) : (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ reputation: { flexWrap: 'wrap' } });
