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
import { RADII, SIZES } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const TILE_ICON_SIZE = 18;

interface FavouriteButtonProps {
  listingId: string;
  /** The heart follows this value when it changes. */
  isFavouriteOnServer: boolean;
  /** Draws a regular icon button. Without it, the heart is on a disc in the corner of a tile. */
  variant?: 'field' | 'scrim';
}

/** A heart that changes at once, and changes back when the request fails. */
export function FavouriteButton({
  listingId,
  isFavouriteOnServer,
  variant,
}: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { showToast, showError } = useToast();
  const requireSignIn = useRequireSignIn();
  const [setFavourite] = useSetFavouriteMutation();
  const [isFavourite, setIsFavourite] = useState(isFavouriteOnServer);
  const [wasFavouriteOnServer, setWasFavouriteOnServer] = useState(isFavouriteOnServer);
  if (wasFavouriteOnServer !== isFavouriteOnServer) {
    setWasFavouriteOnServer(isFavouriteOnServer);
    setIsFavourite(isFavouriteOnServer);
  }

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
        action: { label: t('common.undo'), onPress: () => updateFavourite(true) },
      });
    }
  }

  const size = variant ? SIZES.icon : TILE_ICON_SIZE;
  const heart = isFavourite ? (
    <FilledIcon name="heart" size={size} />
  ) : (
    <Icon name="heart" size={size} color={variant === 'scrim' ? 'white' : 'text'} />
  );
  return (
    <IconButton
      icon={variant ? heart : <View style={styles.disc}>{heart}</View>}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      variant={variant ?? 'plain'}
      onPress={() => requireSignIn('save', () => void updateFavourite(!isFavourite))}
      style={!variant && styles.corner}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  corner: { position: 'absolute', top: 3, end: 3 },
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
