import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as SystemPermissionStatus,
} from 'react-native-permissions';

import type { PermissionName, PermissionService, PermissionStatus } from '../device-services';

/** The first entry decides the status. The others are requested in the same dialog, and are optional. */
type PermissionGroup = [Permission, ...Permission[]];

const ANDROID_GROUPS: Record<PermissionName, PermissionGroup> = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  location: [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION],
  microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
};

const IOS_GROUPS: Record<PermissionName, PermissionGroup> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  microphone: [PERMISSIONS.IOS.MICROPHONE],
};

const GROUPS = Platform.OS === 'android' ? ANDROID_GROUPS : IOS_GROUPS;

const STATUSES: Record<SystemPermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const permissions: PermissionService = {
  // On Android, only a request can return `blocked`. A check returns `denied` in that state.
  async checkPermission(name) {
    const [requiredPermission] = GROUPS[name];
    return STATUSES[await check(requiredPermission)];
  },

  async requestPermission(name) {
    const [requiredPermission] = GROUPS[name];
    const statusesByPermission = await requestMultiple(GROUPS[name]);
    return STATUSES[statusesByPermission[requiredPermission]];
  },

  openSettings: () => openSettings('application'),
};
