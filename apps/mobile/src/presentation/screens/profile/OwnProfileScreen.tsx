import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { Account } from '@tebdila/domain/schemas/user';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { baseApi } from '../../../data/api/base-api';
import { selectAccount } from '../../../data/session/session-slice';
import { IconButton } from '../../components/base/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { LanguageRow } from '../settings/LanguageRow';
import { SignOutRow } from '../settings/SignOutRow';
import { useContactSupport } from '../settings/use-contact-support';
import { OwnListingsPreview } from './OwnListingsPreview';
import { ProfileHeader } from './ProfileHeader';
import { ReliabilitySheet } from './ReliabilitySheet';

function VisitorProfile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState
        icon="user-round"
        ringIcons={['star', 'badge-check']}
        title={t('profile.signedOutTitle')}
        message={t('profile.signedOutMessage')}
        action={{
          label: t('common.signIn'),
          onPress: () => navigation.navigate('SignIn', { reason: 'account' }),
        }}
      />
      <ListCard>
        <LanguageRow />
        <ListRow
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListCard>
    </ScrollBody>
  );
}

function AccountNotice({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactSupport = useContactSupport();

  if (account.isSuspended) {
    return (
      <Notice
        tone="danger"
        icon="ban"
        message={t('errors.account_suspended')}
        action={{ label: t('settings.contact'), onPress: contactSupport }}
      />
    );
  }
  if (account.email !== null && !account.isEmailConfirmed) {
    return (
      <Notice
        tone="warning"
        icon="mail-warning"
        message={t('profile.emailUnconfirmed')}
        action={{ label: t('profile.confirmEmail'), onPress: () => navigation.navigate('ConfirmEmail') }}
      />
    );
  }
  return null;
}

function AccountProfile({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isReliabilityOpen, setIsReliabilityOpen] = useState(false);

  // The reply time, the role and a suspension change without an event.
  useFocusEffect(useCallback(() => void dispatch(baseApi.util.invalidateTags(['Account'])), [dispatch]));

  function openReviews(): void {
    navigation.navigate('MemberProfile', { userId: account.id, tab: 'reviews' });
  }

  return (
    <ScrollBody>
      <View>
        <ProfileHeader
          member={account}
          onRatingPress={openReviews}
          onReliabilityPress={() => setIsReliabilityOpen(true)}
        />
        {!account.isSuspended && (
          <IconButton
            icon="pencil"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
            style={styles.startButton}
          />
        )}
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.endButton}
        />
      </View>
      <AccountNotice account={account} />
      {account.role === 'reviewer' && (
        <ListCard>
          <ListRow
            icon="clipboard-check"
            label={t('profile.reviewerQueues')}
            onPress={() => navigation.navigate('Reviewer')}
          />
        </ListCard>
      )}
      <OwnListingsPreview />
      <ListCard>
        <ListRow
          icon="star"
          label={t('profile.reviews')}
          value={String(account.ratingCount)}
          onPress={openReviews}
        />
        {!account.isSuspended && (
          <ListRow
            icon="badge-check"
            label={t('profile.verifyIdentity')}
            value={t(`profile.verificationStatuses.${account.verified}`)}
            onPress={() => navigation.navigate('VerifyIdentity')}
          />
        )}
        <LanguageRow />
        <SignOutRow />
      </ListCard>
      {isReliabilityOpen && <ReliabilitySheet member={account} onClose={() => setIsReliabilityOpen(false)} />}
    </ScrollBody>
  );
}

export function OwnProfileScreen(): ReactElement {
  const account = useAppSelector(selectAccount);
  return (
    <Screen background="canvas">
      <OfflineBanner />
      {account ? <AccountProfile account={account} /> : <VisitorProfile />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  startButton: { position: 'absolute', top: 0, start: 0 },
  endButton: { position: 'absolute', top: 0, end: 0 },
});
