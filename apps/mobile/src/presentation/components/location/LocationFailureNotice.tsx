import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationFailure } from '../../../data/preferences/location-thunks';
import { useServices } from '../../hooks/use-services';
import { Notice } from '../feedback/Notice';

export function LocationFailureNotice({ failure }: { failure: LocationFailure }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const settingsAction = { label: t('common.openSettings'), onPress: () => void permissions.openSettings() };
  return (
    <Notice
      tone="warning"
      icon="map-pin-off"
      message={t(failure === 'unavailable' ? 'location.unavailable' : 'location.denied')}
      action={failure === 'blocked' ? settingsAction : undefined}
    />
  );
}
