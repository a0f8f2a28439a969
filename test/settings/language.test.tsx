import { screen } from '@testing-library/react-native';

import { relaunchApp } from '../helpers/connections';
import { launchInRoomPicker } from '../helpers/environment';
import { pressButton, pressElement } from '../helpers/interactions';
import { setDeviceLanguages } from '../helpers/system';

async function launchAndChooseLanguage(name: string) {
  const environment = await launchInRoomPicker();
  await pressButton('Settings');
  await pressElement(screen.getByRole('radio', { name }));
  return environment;
}

test.each([
  [['de-DE'], 'Räume'],
  [['de-CH', 'en-GB'], 'Räume'],
  [['en-US', 'de-DE'], 'Rooms'],
  [['tr-TR', 'de-DE'], 'Räume'],
  [['fr-FR'], 'Rooms'],
])('a device set to %j starts with the title %s', async (languageTags, title) => {
  await setDeviceLanguages(...languageTags);

  await launchInRoomPicker();

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
});

test('System follows a change of the device language on the open screen', async () => {
  await launchAndChooseLanguage('System');

  await setDeviceLanguages('de-AT');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a chosen language applies at once', async () => {
  await launchAndChooseLanguage('Deutsch');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
});

test('a chosen language applies to the screens that are already open', async () => {
  await launchAndChooseLanguage('Deutsch');

  await pressButton('Zurück');

  expect(screen.getByRole('button', { name: 'Lab' })).toHaveTextContent(/4 Computer/);
});

test('a chosen language ignores the device language', async () => {
  await launchAndChooseLanguage('English');

  await setDeviceLanguages('de-DE');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a chosen language outlasts a relaunch', async () => {
  const { device } = await launchAndChooseLanguage('Deutsch');

  await relaunchApp(device);

  expect(screen.getByRole('button', { name: 'Einstellungen' })).toBeOnTheScreen();
});
