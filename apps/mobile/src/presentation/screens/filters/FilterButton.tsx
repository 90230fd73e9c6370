import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/base/IconButton';

interface FilterButtonProps {
  activeCount: number;
  renderSheet: (closeSheet: () => void) => ReactElement;
}

export function FilterButton({ activeCount, renderSheet }: FilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="sliders-horizontal"
        label={t('filters.title')}
        badgeCount={activeCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
