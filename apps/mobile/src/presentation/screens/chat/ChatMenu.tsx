import { useNavigation } from '@react-navigation/native';
import type { PublicUser } from '@tebdila/domain/schemas/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAccount } from '../../../data/session/session-slice';
import { IconButton } from '../../components/base/IconButton';
import type { ListRowProps } from '../../components/layout/ListRow';
import { Avatar } from '../../components/member/Avatar';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useAppSelector } from '../../hooks/use-store';
import { SIZES } from '../../theme/metrics';
import { BlockSheet } from '../safety/BlockSheet';
import { ReportSheet } from '../safety/ReportSheet';

export function ChatMenu({ member }: { member: PublicUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBlocked = useAppSelector(selectAccount)?.blockedIds.includes(member.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  const items: ListRowProps[] = [
    {
      icon: 'user-round',
      label: t('chat.viewProfile'),
      onPress: () => navigation.navigate('MemberProfile', { userId: member.id }),
    },
    { icon: 'shield-check', label: t('safetyTips.title'), onPress: () => navigation.navigate('SafetyTips') },
    { icon: 'flag', label: t('report.titles.user'), onPress: () => setOpenSheet('report') },
    {
      icon: 'ban',
      label: t(isBlocked ? 'block.unblock' : 'block.confirm'),
      isDestructive: !isBlocked,
      onPress: () => setOpenSheet('block'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        label={t('common.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={member.displayName}
          headerStart={<Avatar member={member} size={SIZES.touchTarget} />}
          items={items}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && <ReportSheet targetType="user" targetId={member.id} onClose={closeSheet} />}
      {openSheet === 'block' && <BlockSheet member={member} onClose={closeSheet} />}
    </>
  );
}
