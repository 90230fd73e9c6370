import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { MODE_ICONS } from '../../components/listing/listing-icons';
import { useFormatters } from '../../hooks/use-formatters';
import { usePublishAction } from '../../hooks/use-publish-action';
import type { Negotiation } from './offer-form-types';

/** Replaces the swap fields when the buyer has no active listing. */
export function NoSwapItems({ negotiation }: { negotiation: Negotiation }): ReactElement {
  const { t } = useTranslation();
  const publishAction = usePublishAction();
  const { formatMemberName } = useFormatters();
  const { role, otherMember } = negotiation;
  return (
    <EmptyState
      icon={MODE_ICONS.swap}
      ringIcons={['camera', 'package']}
      title={t('offerForm.noItems.title')}
      message={t(`offerForm.noItems.${role}`, { name: formatMemberName(otherMember) })}
      action={role === 'buyer' ? publishAction : undefined}
    />
  );
}
