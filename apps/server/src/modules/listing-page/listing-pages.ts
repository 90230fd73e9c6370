import type { Language } from '@tebdila/domain/languages';
import { APP_LINK_PREFIX, buildListingAppUrl, buildListingPageUrl } from '@tebdila/domain/listing-links';
import { getRenditionPath, parsePhotoMetadata } from '@tebdila/domain/photo-urls';
import type { Listing } from '@tebdila/domain/schemas/listing';
import type { PublicUser } from '@tebdila/domain/schemas/user';
import { getWilayaName } from '@tebdila/domain/wilayas';
import { formatTimeAgo } from '@tebdila/locales/date-formats';
import { formatExactPrice, formatPrice } from '@tebdila/locales/number-formats';
import { getTranslator } from '@tebdila/locales/translator';

import type { Context } from '../../context';
import type { ListingRow } from '../listings/listing-queries';
import { buildListing } from '../listings/listing-responses';
import type { WebPage } from '../pages/page-replies';
import { renderOutcome } from '../pages/page-templates';
import { loadPublicUsers } from '../users/user-responses';
import { LISTING_STYLES, renderListing } from './listing-page-template';

const SEARCH_ICON_PATH = 'm21 21-4.3-4.3M19 11a8 8 0 1 1-16 0 8 8 0 0 1 16 0M13.5 8.5l-5 5m0-5 5 5';
const OPEN_GRAPH_LOCALES = { 'ar-DZ': 'ar_AR', fr: 'fr_FR', en: 'en_GB' };

function listModeLabels({ mode }: Listing, language: Language): string[] {
  const t = getTranslator(language);
  return mode === 'both' ? [t('modes.cash'), t('modes.swap')] : [t(`modes.${mode}`)];
}

function formatSellerRating({ ratingAvg, ratingCount }: PublicUser, language: Language): string {
  const t = getTranslator(language);
  return `${t('member.rating', { rating: ratingAvg.toFixed(1) })} · ${t('member.reviewCount', { count: ratingCount })}`;
}

function buildOpenGraph({ settings }: Context, listing: Listing, language: Language): WebPage['openGraph'] {
  // The JPEG original, because some link previews do not decode the WebP renditions.
  const [coverUrl = ''] = listing.photos;
  const cover = parsePhotoMetadata(coverUrl);
  const summaryParts = [
    formatPrice(listing.priceDzd, language),
    getWilayaName(listing.wilaya, language),
    ...listModeLabels(listing, language),
  ];
  return {
    type: 'website',
    site_name: getTranslator(language)('app.name'),
    locale: OPEN_GRAPH_LOCALES[language],
    url: buildListingPageUrl(settings.publicUrl, listing.id),
    title: listing.title,
    description: summaryParts.join(' · '),
    ...(cover && { image: coverUrl, 'image:width': cover.width, 'image:height': cover.height }),
  };
}

export async function buildListingPage(
  context: Context,
  row: ListingRow,
  language: Language,
): Promise<WebPage> {
  const t = getTranslator(language);
  const getUser = await loadPublicUsers(context, [row.sellerId]);
  const seller = getUser(row.sellerId);
  const listing = buildListing(context, row, seller);
  const wishCategories = listing.wishCategories.map(category => t(`categories.${category}`)).join(' · ');
  const sections = [
    { title: t('web.description'), text: listing.description },
    { title: t('web.swapWishes'), text: [listing.swapWishes, wishCategories].filter(Boolean).join('\n') },
  ];

  const content = renderListing({
    t,
    listing,
    photos: listing.photos.map((url, index) => ({
      originalUrl: url,
      url: getRenditionPath(url, 'card'),
      label: t('web.photo', { number: index + 1, total: listing.photos.length }),
    })),
    wilaya: getWilayaName(listing.wilaya, language),
    timeAgo: formatTimeAgo(listing.createdAt, context.clock.getNow(), language),
    price: formatExactPrice(listing.priceDzd, language),
    status: listing.status !== 'active' && t(`listingStatuses.${listing.status}`),
    tags: [
      ...listModeLabels(listing, language),
      t(`conditions.${listing.condition}`),
      t(`categories.${listing.category}`),
    ],
    sections: sections.filter(({ text }) => text !== ''),
    sellerInitial: [...seller.displayName.toUpperCase()][0],
    sellerRating: seller.ratingCount > 0 && formatSellerRating(seller, language),
    appUrl: buildListingAppUrl(listing.id),
  });
  return {
    language,
    title: listing.title,
    content,
    styles: LISTING_STYLES,
    openGraph: buildOpenGraph(context, listing, language),
  };
}

export function buildMissingListingPage(language: Language): WebPage {
  const t = getTranslator(language);
  const title = t('web.listingGoneTitle');
  const content = renderOutcome({
    iconPath: SEARCH_ICON_PATH,
    title,
    message: t('web.listingGoneMessage'),
    link: { url: APP_LINK_PREFIX, label: t('web.openApp') },
  });
  return { language, title, content, status: 404 };
}
