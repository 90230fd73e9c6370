import { findOfferRefusal, getAllowedOfferActions, type OfferAction } from '@tebdila/domain/offer-rules';
import type { Offer } from '@tebdila/domain/schemas/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { Notice } from '../../components/feedback/Notice';
import { Column, Row } from '../../components/layout/Stack';
import { SPACING } from '../../theme/metrics';
import { useDealActor } from '../deals/use-deal-actor';
import type { OfferSelection } from './OfferActionSheet';
import { isViewerAuthor } from './use-offer-labels';

const BUTTON_VARIANTS = {
  accept: 'accept',
  decline: 'neutral',
  counter: 'tinted',
  withdraw: 'neutral',
} as const;

const BUTTON_ROWS = {
  inline: [['withdraw', 'decline', 'counter', 'accept']],
  stacked: [['accept'], ['withdraw', 'decline', 'counter']],
} satisfies Record<string, OfferAction[][]>;

interface OfferButtonsProps {
  offer: Offer;
  layout: keyof typeof BUTTON_ROWS;
  onSelect: (selection: OfferSelection) => void;
}

/** The actions that the viewer may take on `offer`, with the reason when Accept is missing from them. */
export function OfferButtons({ offer, layout, onSelect }: OfferButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const actor = useDealActor(offer);
  const allowedActions = getAllowedOfferActions(offer, actor);
  if (allowedActions.length === 0) {
    return null;
  }

  const acceptRefusal = isViewerAuthor(offer) ? undefined : findOfferRefusal(offer, 'accept', actor);
  const rows = BUTTON_ROWS[layout]
    .map(row => row.filter(action => allowedActions.includes(action)))
    .filter(row => row.length > 0);
  return (
    <Column gap="sm">
      {acceptRefusal && <Notice tone="warning" icon="lock" message={t(`errors.${acceptRefusal}`)} />}
      {rows.map(row => (
        <Row key={row.join()} gap="sm" style={styles.row}>
          {row.map(action => (
            <Button
              key={action}
              label={t(`offers.actions.${action}`)}
              variant={BUTTON_VARIANTS[action]}
              isCompact
              onPress={() => onSelect({ offer, action })}
              style={styles.button}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
