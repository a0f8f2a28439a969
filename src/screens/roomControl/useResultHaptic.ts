import { useEffect } from 'react';

import type { BatchReport } from '@/domain/batch';
import { playFailureHaptic, playSuccessHaptic } from '@/lib/device/haptics';

export function useResultHaptic(status: BatchReport['status']): void {
  useEffect(() => {
    if (status === 'done') playSuccessHaptic();
    if (status === 'failed') playFailureHaptic();
  }, [status]);
}
