import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';

interface FormHeaderProps {
  isEdit: boolean;
  /** Defaults to going back. */
  onClose?: () => void;
}

export function FormHeader({ isEdit, onClose }: FormHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      title={t(isEdit ? 'listingForm.editTitle' : 'listingForm.newTitle')}
      backAction="close"
      onBack={onClose}
    />
  );
}
