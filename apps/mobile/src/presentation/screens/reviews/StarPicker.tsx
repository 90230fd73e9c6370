import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FilledIcon } from '../../components/base/FilledIcon';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Column, Row } from '../../components/layout/Stack';
import { useServices } from '../../hooks/use-services';
import { SIZES, SPACING } from '../../theme/metrics';

const STAR_VALUES = [1, 2, 3, 4, 5] as const;
const STAR_SIZE = 42;

interface StarPickerProps {
  /** Zero until the member chooses. */
  value: number;
  /** A translated message. */
  error?: string;
  onChange: (stars: number) => void;
}

export function StarPicker({ value, error, onChange }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const selectedStars = STAR_VALUES.find(stars => stars === value);
  const verdict = selectedStars ? t(`review.verdicts.${selectedStars}`) : t('review.tapToRate');
  return (
    <Column gap="xs">
      <Row role="radiogroup" style={styles.stars}>
        {STAR_VALUES.map(stars => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('review.stars', { count: stars })}
            aria-checked={stars === value}
            onPress={() => {
              haptics.triggerFeedback('selection');
              onChange(stars);
            }}
            style={styles.star}
          >
            {stars <= value ? (
              <FilledIcon name="star" size={STAR_SIZE} />
            ) : (
              <Icon name="star" size={STAR_SIZE - SPACING.xs} color="muted" />
            )}
          </Touchable>
        ))}
      </Row>
      <Text aria-live="polite" variant="small" weight="bold" color={error ? 'danger' : 'muted'} isCentered>
        {error ?? verdict}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  stars: { justifyContent: 'center' },
  star: { width: SIZES.control, height: SIZES.control, alignItems: 'center', justifyContent: 'center' },
});
