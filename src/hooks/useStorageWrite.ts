import { useState } from 'react';

interface StorageWrite {
  hasFailed: boolean;
  /** Calls `onSuccess` once `write` is stored, or sets `hasFailed`. */
  trackWrite(write: Promise<void>, onSuccess?: () => void): void;
}

export function useStorageWrite(): StorageWrite {
  const [hasFailed, setHasFailed] = useState(false);
  return {
    hasFailed,
    trackWrite(write, onSuccess) {
      setHasFailed(false);
      write.then(onSuccess, () => setHasFailed(true));
    },
  };
}
