import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInReason } from '../../navigation/route-types';
import { ScrollBody } from '../layout/ScrollBody';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface SignedOutStateProps extends Omit<EmptyStateProps, 'action'> {
  reason: SignInReason;
}

/** The body of a tab that needs an account. */
export function SignedOutState({ reason, ...props }: SignedOutStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState
        action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn', { reason }) }}
        {...props}
      />
    </ScrollBody>
  );
}
