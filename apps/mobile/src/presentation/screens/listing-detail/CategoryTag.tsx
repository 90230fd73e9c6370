import type { Category } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/base/Tag';
import { CATEGORY_APPEARANCES } from '../../components/listing/listing-icons';

export function CategoryTag({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`categories.${category}`)} icon={CATEGORY_APPEARANCES[category].icon} />;
}
