import type { Category, ListingMode } from '@tebdila/domain/schemas/listing';

import type { PASTEL_COLORS } from '../../theme/colors';
import type { IconName } from '../base/Icon';

export const MODE_ICONS: Record<ListingMode, IconName> = {
  cash: 'banknote',
  swap: 'repeat-2',
  both: 'handshake',
};

export const CATEGORY_APPEARANCES: Record<Category, { icon: IconName; pastel: keyof typeof PASTEL_COLORS }> =
  {
    phones: { icon: 'smartphone', pastel: 'blue' },
    computers: { icon: 'laptop', pastel: 'violet' },
    electronics: { icon: 'gamepad-2', pastel: 'orange' },
    appliances: { icon: 'refrigerator', pastel: 'cyan' },
    vehicles: { icon: 'car-front', pastel: 'amber' },
    vehicle_parts: { icon: 'cog', pastel: 'indigo' },
    home: { icon: 'sofa', pastel: 'green' },
    fashion: { icon: 'shirt', pastel: 'pink' },
    children: { icon: 'baby', pastel: 'cyan' },
    sport: { icon: 'bike', pastel: 'orange' },
    leisure: { icon: 'guitar', pastel: 'violet' },
    tools: { icon: 'drill', pastel: 'amber' },
    other: { icon: 'package', pastel: 'indigo' },
  };
