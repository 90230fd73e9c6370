import { useNavigation } from '@react-navigation/native';
import type { PublicUser } from '@tebdila/domain/schemas/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Stack';
import { Avatar } from '../../components/member/Avatar';
import { MemberName } from '../../components/member/MemberName';
import { Rating } from '../../components/member/Rating';
import { ReliabilityTag } from '../../components/member/ReliabilityTag';
import { SIZES, SPACING } from '../../theme/metrics';
import { ReliabilitySheet } from '../profile/ReliabilitySheet';

export function SellerCard({ seller }: { seller: PublicUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReliabilityOpen, setIsReliabilityOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('MemberProfile', { userId: seller.id })}
        style={styles.member}
      >
        <Avatar member={seller} size={SIZES.touchTarget} />
        <Column style={styles.name}>
          <MemberName member={seller} />
          <Rating member={seller} hasCount />
          {seller.ratingCount === 0 && (
            <Text variant="caption" color="muted">
              {t('profile.noReviews')}
            </Text>
          )}
        </Column>
      </Touchable>
      <Touchable
        aria-label={t(`member.reliability.${seller.reliability}`)}
        onPress={() => setIsReliabilityOpen(true)}
        style={styles.reliability}
      >
        <ReliabilityTag level={seller.reliability} />
      </Touchable>
      {isReliabilityOpen && <ReliabilitySheet member={seller} onClose={() => setIsReliabilityOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: SPACING.md },
  member: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flexShrink: 1 },
  reliability: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
