import { useState, type ReactElement } from 'react';

import { requestDeviceLocation, type LocationFailure } from '../../../data/preferences/location-thunks';
import type { UserLocation } from '../../../data/preferences/preferences-slice';
import { useAppDispatch } from '../../hooks/use-store';
import { Button, type ButtonProps } from '../base/Button';

interface LocateButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  onLocate: (location: UserLocation) => void;
  onFailure: (failure: LocationFailure) => void;
}

/** Asks for the location permission and reads the device's position. */
export function LocateButton({ onLocate, onFailure, ...buttonProps }: LocateButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    const result = await dispatch(requestDeviceLocation());
    setIsLocating(false);
    if (result.location) {
      onLocate(result.location);
    } else {
      onFailure(result.failure);
    }
  }

  return <Button icon="locate-fixed" isLoading={isLocating} onPress={locateDevice} {...buttonProps} />;
}
