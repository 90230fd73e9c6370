import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement, ReactNode } from 'react';

import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import { Avatar } from '../../components/member/Avatar';
import { MemberName } from '../../components/member/MemberName';

interface MemberSummaryProps {
  member: PublicUser;
  detail: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function MemberSummary({ member, detail, children }: MemberSummaryProps): ReactElement {
  return (
    <Row gap="md">
      <Avatar member={member} size={44} />
      <Column isFlexible>
        <MemberName member={member} />
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
