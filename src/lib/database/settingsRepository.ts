import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { Database } from './database';

/** Only changed settings are stored, each as JSON. */
export async function readSettings(database: Database): Promise<Settings> {
  const rows = await database.query<{ name: string; value: string }>('SELECT * FROM settings');
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  };
}

export async function writeSetting<Name extends keyof Settings>(
  database: Database,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  await database.query('REPLACE INTO settings VALUES (?, ?)', [name, JSON.stringify(value)]);
}
