import { useTranslation } from 'react-i18next';

/** Returns a formatter that replaces a title which an account deletion erased. */
export function useListingTitleFormatter(): (listing: { title: string }) => string {
  const { t } = useTranslation();
  return ({ title }) => (title === '' ? t('deals.deletedListing') : title);
}
