import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './time';

/** Matches a label that is `name`, or that continues after it with a comma. */
function matchLabel(name: string) {
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

export function getTile(computerName: string) {
  return screen.getByRole('checkbox', { name: matchLabel(computerName) });
}

export function getToggle(lockName: string) {
  return screen.getByRole('switch', { name: matchLabel(lockName) });
}

export async function pressElement(element, eventName: 'press' | 'longPress' = 'press') {
  fireEvent(element, eventName);
  await flushUpdates();
}

/** Of several matches it presses the last, which is the one on top. */
export function pressButton(name: string | RegExp) {
  return pressElement(screen.getAllByRole('button', { name }).at(-1));
}

export function pressToggle(lockName: string) {
  return pressElement(getToggle(lockName));
}

export async function selectTiles(...computerNames: string[]) {
  for (const name of computerNames) await pressElement(getTile(name));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function setOnline(device, isOnline: boolean) {
  await act(async () => device.networkMonitor.setOnline(isOnline));
}
