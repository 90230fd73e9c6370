import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/base/Button';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';

/** The button of an empty state that opens the listing form. */
export function usePublishAction(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return {
    label: t('feed.publish'),
    onPress: () => requireSignIn('publish', () => navigation.navigate('ListingForm', {})),
  };
}
