import { useTranslation } from 'react-i18next';

import { getWiderRadius, type Filters } from '../../../data/browsing/filters-slice';
import type { ButtonProps } from '../../components/base/Button';
import { useFormatters } from '../../hooks/use-formatters';

/** The button of an empty state that selects the next radius. Undefined when `radius` is the whole country. */
export function useWidenAction(
  radius: Filters['radius'],
  onChange: (filters: Pick<Filters, 'radius'>) => void,
): ButtonProps | undefined {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (radius === null) {
    return undefined;
  }
  const widerRadius = getWiderRadius(radius);
  return {
    label:
      widerRadius === null
        ? t('feed.widenToCountry')
        : t('feed.widenTo', { radius: formatDistance(widerRadius) }),
    onPress: () => onChange({ radius: widerRadius }),
  };
}
