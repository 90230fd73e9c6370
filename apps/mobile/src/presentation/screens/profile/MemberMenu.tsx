import type { PublicUser } from '@tebdila/domain/schemas/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/base/IconButton';
import { Avatar } from '../../components/member/Avatar';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { SIZES } from '../../theme/metrics';
import { BlockSheet } from '../safety/BlockSheet';
import { ReportSheet } from '../safety/ReportSheet';

/** The header button that reports, blocks or unblocks a member. */
export function MemberMenu({ member, isBlocked }: { member: PublicUser; isBlocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton icon="ellipsis" label={t('common.moreOptions')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={member.displayName}
          headerStart={<Avatar member={member} size={SIZES.touchTarget} />}
          items={[
            {
              icon: 'flag',
              label: t('profile.report'),
              onPress: () => requireSignIn('report', () => setOpenSheet('report')),
            },
            {
              icon: 'ban',
              label: t(isBlocked ? 'block.unblock' : 'block.confirm'),
              isDestructive: !isBlocked,
              onPress: () => requireSignIn('report', () => setOpenSheet('block')),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && <ReportSheet targetType="user" targetId={member.id} onClose={closeSheet} />}
      {openSheet === 'block' && <BlockSheet member={member} onClose={closeSheet} />}
    </>
  );
}
