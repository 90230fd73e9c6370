import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { IconCircle } from '../base/IconCircle';
import { Text } from '../base/Text';

const INITIAL_SIZE_RATIO = 0.42;

interface AvatarProps {
  member: Pick<PublicUser, 'id' | 'displayName' | 'isDeleted'>;
  size?: number;
}

export function Avatar({ member, size = 40 }: AvatarProps): ReactElement {
  if (member.isDeleted) {
    return <IconCircle icon="user" tone="neutral" size={size} />;
  }
  const [initial = ''] = member.displayName.match(/[\p{L}\p{N}]/u) ?? member.displayName;
  const backgroundColor = AVATAR_COLORS[Number(member.id) % AVATAR_COLORS.length];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        weight="bold"
        color="white"
        isCentered
        allowFontScaling={false}
        style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { borderRadius: RADII.round } });
