import { createStore, type StoreApi } from 'zustand';

import type { Settings } from '@/domain/settings';
import type { Database } from '@/lib/database/database';
import { writeSetting } from '@/lib/database/settingsRepository';

export interface SettingsState {
  settings: Settings;
  /** Applies at once. If the value cannot be stored, it is reverted and the promise rejects. */
  changeSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void>;
}

export function createSettingsStore(
  database: Database,
  initialSettings: Settings,
): StoreApi<SettingsState> {
  let storedSettings = initialSettings;

  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,

    async changeSetting(name, value) {
      set({ settings: { ...get().settings, [name]: value } });
      try {
        await writeSetting(database, name, value);
        storedSettings = { ...storedSettings, [name]: value };
      } catch (exception) {
        // A later change has its own write, which decides.
        if (get().settings[name] === value) {
          set({ settings: { ...get().settings, [name]: storedSettings[name] } });
        }
        throw exception;
      }
    },
  }));
}
