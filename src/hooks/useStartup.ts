import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { SchemaVersionError } from '@/lib/database/migrations';
import type { Services } from '@/lib/device/services';
import { type AppStores, openAppStores } from '@/stores/appStores';
import { FONT_SOURCES } from '@/theme/fonts';

export type StartupProblem = 'unreadableData' | 'newerData';

export type Startup =
  | { status: 'loading' }
  | { status: 'ready'; stores: AppStores }
  | { status: 'failed'; problem: StartupProblem };

/** Loads the fonts and the stored data. */
export function useStartup(services: Services): { startup: Startup; retryStartup(): void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) void runStartup(services).then(setStartup);
  }, [isLoading, services]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}

async function runStartup(services: Services): Promise<Startup> {
  // Without its fonts the app still works, in the system's typeface.
  const [stores] = await Promise.allSettled([openAppStores(services), loadAsync(FONT_SOURCES)]);
  if (stores.status === 'fulfilled') return { status: 'ready', stores: stores.value };
  const isNewer = stores.reason instanceof SchemaVersionError;
  return { status: 'failed', problem: isNewer ? 'newerData' : 'unreadableData' };
}
