import type { Unsubscribe } from './types';

export interface Connectivity {
  /** Unknown connectivity counts as online, so that it disables nothing. */
  isOnline: () => boolean;
  subscribe: (onChange: (isOnline: boolean) => void) => Unsubscribe;
}
