import { MAX_REVIEW_STARS } from '@tebdila/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilledIcon } from '../../components/base/FilledIcon';
import { Row } from '../../components/layout/Stack';
import { SIZES } from '../../theme/metrics';

export function StarRow({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('member.rating', { rating: Number(rating.toFixed(1)) })}>
      {Array.from({ length: MAX_REVIEW_STARS }, (_, index) => (
        <FilledIcon
          key={index}
          name="star"
          size={SIZES.smallIcon}
          color={index < Math.round(rating) ? 'star' : 'border'}
        />
      ))}
    </Row>
  );
}
