// The geolocation library cannot read the iOS permission without asking for it.
import { Platform } from 'react-native';
import {
  checkMultiple,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { PermissionStatus } from '../types';

// An Android rider may grant the approximate location alone, which is enough.
function getPermissionNames(): Permission[] {
  return Platform.OS === 'ios'
    ? ['ios.permission.LOCATION_WHEN_IN_USE']
    : [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ];
}

export async function hasLocationPermission(): Promise<boolean> {
  const statuses = Object.values(await checkMultiple(getPermissionNames()));
  return statuses.includes('granted');
}

export async function requestLocationPermission(): Promise<PermissionStatus> {
  // Otherwise Android offers the upgrade to a precise location on every call.
  if (await hasLocationPermission()) return 'granted';

  const statuses = Object.values(await requestMultiple(getPermissionNames()));
  if (statuses.includes('granted')) return 'granted';
  return statuses.includes('denied') ? 'denied' : 'blocked';
}
