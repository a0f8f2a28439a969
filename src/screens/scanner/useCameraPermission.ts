import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useAppContext';
import type { CameraPermission } from '@/lib/device/scanner';

/**
 * Asks once for each visit, and reads the permission again whenever the screen becomes visible,
 * as on return from the system settings. Null until the first read completes.
 */
export function useCameraPermission(isScreenVisible: boolean): CameraPermission | null {
  const { scanner } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const hasRequested = useRef(false);

  useEffect(() => {
    async function updatePermission(): Promise<void> {
      const currentPermission = await scanner.getPermission();
      setPermission(currentPermission);
      // Android's prompt sends the app to the background, so asking on every return would loop.
      if (currentPermission === 'granted' || hasRequested.current) return;
      hasRequested.current = true;
      setPermission(await scanner.requestPermission());
    }
    if (isScreenVisible) updatePermission().catch(() => setPermission('denied'));
  }, [isScreenVisible, scanner]);

  return permission;
}
