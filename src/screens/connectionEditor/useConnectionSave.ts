import { useEffect, useRef, useState } from 'react';

import { type ApiError, type CertificateError, isCertificateError } from '@/domain/apiResult';
import type { Connection } from '@/domain/connection';
import type { ConnectionFields } from '@/domain/connectionForm';
import { useStores } from '@/hooks/useAppContext';
import { playFailureHaptic, playSuccessHaptic } from '@/lib/device/haptics';

export type SaveState =
  | { status: 'idle' | 'saving' | 'storageFailure' }
  | { status: 'refused'; error: ApiError }
  | { status: 'askingTrust'; error: CertificateError; fields: ConnectionFields };

interface ConnectionSaveOptions {
  original: Connection | null;
  initialError: ApiError | null;
  /** A certificate can be accepted only together with a typed password. */
  onPasswordRequired(): void;
  /** `signal` is aborted once the user has left the editor. */
  onSaved(connection: Connection, signal: AbortSignal): Promise<void>;
}

interface ConnectionSave {
  saveState: SaveState;
  saveFields(fields: ConnectionFields, acceptedFingerprint: string | null): Promise<void>;
  declineTrust(): void;
}

export function useConnectionSave({
  original,
  initialError,
  onPasswordRequired,
  onSaved,
}: ConnectionSaveOptions): ConnectionSave {
  const { connections, network } = useStores();
  const [saveState, setSaveState] = useState<SaveState>(
    initialError ? { status: 'refused', error: initialError } : { status: 'idle' },
  );
  const runningSave = useRef<AbortController>(null);
  useEffect(() => () => runningSave.current?.abort(), []);

  async function attemptSave(
    fields: ConnectionFields,
    acceptedFingerprint: string | null,
    signal: AbortSignal,
  ): Promise<SaveState> {
    if (!network.getState().isOnline) return { status: 'refused', error: { kind: 'offline' } };

    const draft = { ...fields, original, acceptedFingerprint };
    const result = await connections
      .getState()
      .saveConnection(draft, signal)
      .catch(() => null);
    if (result === null) return { status: 'storageFailure' };
    if (result.ok) {
      playSuccessHaptic();
      await onSaved(result.value, signal);
      return { status: 'idle' };
    }

    const { error } = result;
    if (!isCertificateError(error)) return { status: 'refused', error };
    if (fields.password) return { status: 'askingTrust', error, fields };
    onPasswordRequired();
    return { status: 'idle' };
  }

  return {
    saveState,
    declineTrust: () => setSaveState({ status: 'idle' }),

    async saveFields(fields, acceptedFingerprint) {
      if (runningSave.current) return;
      runningSave.current = new AbortController();
      const { signal } = runningSave.current;
      setSaveState({ status: 'saving' });

      const nextState = await attemptSave(fields, acceptedFingerprint, signal);
      if (signal.aborted) return;
      runningSave.current = null;
      setSaveState(nextState);
      if (nextState.status === 'refused') playFailureHaptic();
    },
  };
}
