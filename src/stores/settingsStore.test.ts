import { DEFAULT_SETTINGS } from '@/domain/settings';

import { createSettingsStore } from './settingsStore';

test('a failed write does not revert a later change that is stored', async () => {
  const query = jest.fn().mockRejectedValueOnce(new Error('disk is full')).mockResolvedValue([]);
  const store = createSettingsStore({ query }, DEFAULT_SETTINGS);
  const { changeSetting } = store.getState();

  await Promise.allSettled([changeSetting('language', 'de'), changeSetting('language', 'en')]);

  expect(store.getState().settings.language).toBe('en');
});
