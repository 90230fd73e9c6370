import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSetFavouriteMutation } from '../../../data/api/favourites-api';
import { FilledIcon } from '../../components/base/FilledIcon';
import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { useServices } from '../../hooks/use-services';
import { useToast } from '../../hooks/use-toast';
import { SHADOWS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const ICON_SIZE = 18;

interface FavouriteButtonProps {
  listingId: string;
  isInitiallyFavourite: boolean;
}

/** The heart in the corner of a tile. It changes at once, and changes back when the request fails. */
export function FavouriteButton({ listingId, isInitiallyFavourite }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { showToast, showError } = useToast();
  const requireSignIn = useRequireSignIn();
  const [setFavourite] = useSetFavouriteMutation();
  const [isFavourite, setIsFavourite] = useState(isInitiallyFavourite);

  async function updateFavourite(shouldSave: boolean): Promise<void> {
    haptics.triggerFeedback('selection');
    setIsFavourite(shouldSave);
    const { error } = await setFavourite({ listingId, isFavourite: shouldSave });
    if (error) {
      setIsFavourite(!shouldSave);
      showError(error);
    } else if (!shouldSave) {
      showToast({
        message: t('favourites.removed'),
        action: { label: t('favourites.undo'), onPress: () => updateFavourite(true) },
      });
    }
  }

  return (
    <IconButton
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      variant="plain"
      onPress={() => requireSignIn('save', () => void updateFavourite(!isFavourite))}
      style={styles.button}
      icon={
        <View style={styles.disc}>
          {isFavourite ? (
            <FilledIcon name="heart" size={ICON_SIZE} />
          ) : (
            <Icon name="heart" size={ICON_SIZE} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  button: { position: 'absolute', top: 3, end: 3 },
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
}));
