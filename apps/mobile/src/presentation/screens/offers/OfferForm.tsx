import { zodResolver } from '@hookform/resolvers/zod';
import { OFFER_TTL_HOURS } from '@tebdila/domain/limits';
import {
  buildTopUpValues,
  offerFormSchema,
  type OfferFormValues,
  type SwapItem,
} from '@tebdila/domain/offer-form';
import { isOfferTypeAllowed } from '@tebdila/domain/offer-rules';
import type { ListingMode } from '@tebdila/domain/schemas/listing';
import { OFFER_TYPES, type OfferTerms } from '@tebdila/domain/schemas/offer';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectIsOffline } from '../../../data/connection/connection-slice';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Column } from '../../components/layout/Stack';
import { MODE_ICONS } from '../../components/listing/listing-icons';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppSelector } from '../../hooks/use-store';
import { CashFields } from './CashFields';
import { NoSwapItems } from './NoSwapItems';
import type { Negotiation } from './offer-form-types';
import { SwapBalance } from './SwapBalance';
import { SwapFields } from './SwapFields';
import { includesItem, useSwapItems } from './use-swap-items';

interface OfferFormProps {
  negotiation: Negotiation;
  /** The form opens on the Swap tab with these terms, where the listing's mode allows it. */
  initialSwap?: { items: SwapItem[]; topUpDzd: number };
  submitLabel: string;
  submission: { isLoading: boolean; error?: unknown };
  onSubmit: (terms: OfferTerms) => Promise<void>;
}

function buildDefaultValues(mode: ListingMode, initialSwap: OfferFormProps['initialSwap']): OfferFormValues {
  const preferredType = initialSwap ? 'swap' : 'cash';
  return {
    type: mode === 'both' ? preferredType : mode,
    amountText: '',
    items: initialSwap?.items ?? [],
    ...buildTopUpValues(initialSwap?.topUpDzd ?? 0),
  };
}

export function OfferForm({
  negotiation,
  initialSwap,
  submitLabel,
  submission,
  onSubmit,
}: OfferFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const { mode } = negotiation.listing;
  const [defaultValues] = useState(() => buildDefaultValues(mode, initialSwap));
  const form = useForm({ resolver: zodResolver(offerFormSchema), defaultValues });
  const {
    field: { value: type, onChange: selectType },
  } = useController({ control: form.control, name: 'type' });
  const swapItems = useSwapItems(negotiation.buyerId, defaultValues.items);
  const [isTopUpEdited, setIsTopUpEdited] = useState(false);
  const selectedItems = useWatch({ control: form.control, name: 'items' });
  const hasUnavailableItem =
    type === 'swap' && selectedItems.some(item => !includesItem(swapItems.items, item));

  const typeOptions = OFFER_TYPES.map(value => ({
    value,
    label: t(`modes.${value}`),
    icon: MODE_ICONS[value],
    isDisabled: !isOfferTypeAllowed(mode, value),
  }));

  // One notice at a time, because a second would push the button off a small screen.
  function renderNotice(): ReactElement | null {
    if (isOffline) {
      return <Notice tone="warning" icon="wifi-off" message={t('offerForm.offline')} />;
    }
    if (hasUnavailableItem) {
      return <Notice tone="danger" icon="circle-alert" message={t('offerForm.deselectUnavailable')} />;
    }
    if (submission.error) {
      return <ErrorNotice error={submission.error} />;
    }
    return type === 'swap' ? <SwapBalance form={form} negotiation={negotiation} /> : null;
  }

  return (
    <>
      <FieldGroup hint={mode === 'both' ? undefined : t(`offerForm.modeReasons.${mode}`)}>
        <SegmentedControl options={typeOptions} value={type} onChange={selectType} />
      </FieldGroup>
      {type === 'swap' && swapItems.isEmpty ? (
        <NoSwapItems negotiation={negotiation} />
      ) : (
        <>
          {type === 'cash' && <CashFields form={form} negotiation={negotiation} />}
          {type === 'swap' && (
            <SwapFields
              form={form}
              negotiation={negotiation}
              swapItems={swapItems}
              isTopUpEdited={isTopUpEdited}
              onTopUpEdit={() => setIsTopUpEdited(true)}
            />
          )}
          {renderNotice()}
          <Column gap="sm">
            <Button
              label={submitLabel}
              isLoading={submission.isLoading}
              isDisabled={isOffline || hasUnavailableItem}
              onPress={form.handleSubmit(onSubmit)}
            />
            <Text variant="caption" color="muted" isCentered>
              {t('offerForm.deadline', {
                name: formatMemberName(negotiation.otherMember),
                hours: OFFER_TTL_HOURS,
              })}
            </Text>
          </Column>
        </>
      )}
    </>
  );
}
