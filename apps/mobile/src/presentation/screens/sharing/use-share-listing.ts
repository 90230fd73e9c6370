import { buildListingPageUrl } from '@tebdila/domain/listing-links';
import type { Listing } from '@tebdila/domain/schemas/listing';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/use-formatters';
import { useServices } from '../../hooks/use-services';
import { useToast } from '../../hooks/use-toast';

/** Returns a function that opens the system share sheet with the listing's web page. */
export function useShareListing(): (listing: Pick<Listing, 'id' | 'title' | 'priceDzd'>) => void {
  const { t } = useTranslation();
  const { config, links } = useServices();
  const { formatPrice } = useFormatters();
  const { showToast } = useToast();

  return ({ id, title, priceDzd }) => {
    links
      .shareUrl({
        message: t('sharing.message', { title, price: formatPrice(priceDzd) }),
        url: buildListingPageUrl(config.apiUrl, id),
      })
      .catch(() => showToast({ message: t('sharing.failed'), tone: 'danger' }));
  };
}
