import type { Account, PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/member/Avatar';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const AVATAR_SIZE = 78;
const RING_WIDTH = 3;

/** A large avatar inside a gradient ring. */
export function ProfileAvatar({ member }: { member: PublicUser | Account }): ReactElement {
  const styles = useStyles();
  const { Gradient } = useServices().components;
  return (
    <Gradient colors={GRADIENTS.brand} direction="diagonal" style={styles.ring}>
      <View style={styles.ringGap}>
        <Avatar member={member} size={AVATAR_SIZE} />
      </View>
    </Gradient>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: { alignSelf: 'center', padding: RING_WIDTH, borderRadius: AVATAR_SIZE / 2 + 2 * RING_WIDTH },
  ringGap: { padding: RING_WIDTH, borderRadius: RADII.round, backgroundColor: colors.canvas },
}));
