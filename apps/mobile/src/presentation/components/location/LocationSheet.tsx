import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildWilayaLocation, type LocationFailure } from '../../../data/preferences/location-thunks';
import type { UserLocation } from '../../../data/preferences/preferences-slice';
import { LocateButton } from './LocateButton';
import { LocationFailureNotice } from './LocationFailureNotice';
import { WilayaSheet } from './WilayaSheet';

interface LocationSheetProps {
  wilaya: number | null;
  onChange: (location: UserLocation) => void;
  onClose: () => void;
}

/** Chooses between the device's position and a wilaya, then closes. */
export function LocationSheet({ wilaya, onChange, onClose }: LocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  function selectDeviceLocation(location: UserLocation): void {
    onChange(location);
    onClose();
  }

  return (
    <WilayaSheet
      title={t('location.title')}
      value={wilaya}
      onChange={code => onChange(buildWilayaLocation(code))}
      onClose={onClose}
    >
      <LocateButton
        label={t('location.useDevice')}
        variant="tinted"
        onLocate={selectDeviceLocation}
        onFailure={setFailure}
      />
      {failure && <LocationFailureNotice failure={failure} />}
    </WilayaSheet>
  );
}
