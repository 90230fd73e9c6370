import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { clearBackgroundOutcome, type DraftOutcome } from '../../../data/drafts/drafts-slice';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';

/** Shows a toast for a draft that is published, or fails, after the member has left its form. */
export function DraftOutcomeHandler(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const backgroundOutcome = useAppSelector(state => state.drafts.backgroundOutcome);

  const showOutcome = useEffectEvent((outcome: DraftOutcome) => {
    const label = t('common.view');
    if (outcome.type === 'failed') {
      showToast({
        message: t('drafts.notSent', { title: outcome.title }),
        tone: 'danger',
        action: { label, onPress: () => navigation.navigate('MyListings', { status: 'active' }) },
      });
    } else {
      showToast({
        message: t(outcome.type === 'edited' ? 'publishing.changesSaved' : 'publishing.titles.published'),
        action: {
          label,
          onPress: () => navigation.navigate('ListingDetail', { listingId: outcome.listingId }),
        },
      });
    }
  });

  useEffect(() => {
    if (backgroundOutcome) {
      showOutcome(backgroundOutcome);
      dispatch(clearBackgroundOutcome());
    }
  }, [backgroundOutcome, dispatch]);

  return null;
}
