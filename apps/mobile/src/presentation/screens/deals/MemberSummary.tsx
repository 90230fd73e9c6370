import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/layout/Stack';
import { Avatar } from '../../components/member/Avatar';
import { MemberName } from '../../components/member/MemberName';
import { Rating } from '../../components/member/Rating';
import { ReliabilityTag } from '../../components/member/ReliabilityTag';
import { SIZES } from '../../theme/metrics';

/** The content of a row: a member with what a seller needs to judge them. */
export function MemberSummary({ member }: { member: PublicUser }): ReactElement {
  return (
    <>
      <Avatar member={member} size={SIZES.touchTarget} />
      <Column gap="xs" isFlexible>
        <MemberName member={member} />
        <Row gap="sm" style={styles.reputation}>
          <Rating member={member} />
          <ReliabilityTag level={member.reliability} />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ reputation: { flexWrap: 'wrap' } });
