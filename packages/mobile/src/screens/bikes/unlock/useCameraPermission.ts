import { useEffect, useRef, useState } from 'react';
import type { PermissionStatus } from '../../../device/types';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useServices } from '../../../hooks/useServices';

/** Asks once on mount, and reads the answer again on return from the system settings. */
export function useCameraPermission(): PermissionStatus | 'requesting' {
  const { camera } = useServices().device;
  const isForeground = useIsForeground();
  const request = useRef<Promise<PermissionStatus>>(undefined);
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (!isForeground) return;
    request.current =
      request.current?.then(camera.getPermission) ?? camera.requestPermission();
    request.current.then(setStatus, () => setStatus('denied'));
  }, [camera, isForeground]);

  return status ?? 'requesting';
}
