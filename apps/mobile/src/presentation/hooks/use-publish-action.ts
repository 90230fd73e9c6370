import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../components/base/Button';
import { useRequireSignIn } from './use-require-sign-in';

/** The props of a button that opens an empty listing form, after sign-in for a visitor. */
export function usePublishAction(): Pick<ButtonProps, 'label' | 'onPress'> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return {
    label: t('myListings.create'),
    onPress: () => requireSignIn('publish', () => navigation.navigate('ListingForm', {})),
  };
}
