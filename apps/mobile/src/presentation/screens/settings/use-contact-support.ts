import { useTranslation } from 'react-i18next';

import { useLazyGetSupportContactQuery } from '../../../data/api/users-api';
import { useServices } from '../../hooks/use-services';
import { useToast } from '../../hooks/use-toast';

/** Returns a function that opens the mail app on the support address, or shows the address if it cannot. */
export function useContactSupport(): () => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showToast, showError } = useToast();
  const [fetchSupportContact] = useLazyGetSupportContactQuery();

  return async () => {
    const { data: contact, error } = await fetchSupportContact(undefined, true);
    if (!contact) {
      showError(error);
      return;
    }
    await links
      .openUrl(`mailto:${contact.email}`)
      .catch(() => showToast({ message: t('settings.noMailApp', { email: contact.email }), tone: 'danger' }));
  };
}
