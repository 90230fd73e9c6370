import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DealLinkCard } from '../deals/DealLinkCard';

export function PendingOffersLink({ offerCount }: { offerCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DealLinkCard
      icon="tag"
      tone="primary"
      title={t('ownListing.pendingOffers', { count: offerCount })}
      detail={t('ownListing.seeOffers')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Inbox', params: { tab: 'offers' } }, { pop: true })
      }
    />
  );
}
