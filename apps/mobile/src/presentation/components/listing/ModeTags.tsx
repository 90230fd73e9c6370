import { isOfferTypeAllowed } from '@tebdila/domain/offer-rules';
import type { ListingMode } from '@tebdila/domain/schemas/listing';
import { OFFER_TYPES } from '@tebdila/domain/schemas/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../theme/colors';
import { Tag } from '../base/Tag';
import { Row } from '../layout/Stack';
import { MODE_ICONS } from './listing-icons';

export function ModeTags({ mode, tone = 'primary' }: { mode: ListingMode; tone?: Tone }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.tags}>
      {OFFER_TYPES.filter(type => isOfferTypeAllowed(mode, type)).map(type => (
        <Tag key={type} label={t(`modes.${type}`)} icon={MODE_ICONS[type]} tone={tone} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { flexWrap: 'wrap' } });
