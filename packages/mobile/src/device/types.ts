export type Unsubscribe = () => void;

/**
 * `undetermined` and `denied` allow a request. After `blocked` the system shows
 * no dialog, and only its settings can grant the permission.
 */
export type PermissionStatus =
  'undetermined' | 'granted' | 'denied' | 'blocked';
