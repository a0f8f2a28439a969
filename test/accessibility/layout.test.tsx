import { act, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';

import { launchInRoom, launchInRoomPicker } from '../helpers/environment';
import { getTile, getToggle, pressButton } from '../helpers/interactions';

const MIN_TOUCH_TARGET = Platform.OS === 'android' ? 48 : 44;
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

async function setWindow(changes) {
  await act(async () => Dimensions.set({ window: { ...PHONE, ...changes } }));
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style);
}

function getColumnCount(element, windowWidth) {
  return Math.floor(windowWidth / getStyle(element).width);
}

function getSmallestTouchTarget() {
  const controls = screen.getAllByRole(/^(button|switch|checkbox|radio)$/);
  return Math.min(...controls.map(getStyle).flatMap((style) => [style.minWidth, style.minHeight]));
}

beforeEach(() => setWindow({}));

test.each([
  { width: 320, height: 568, fontScale: 1, tileColumns: 2, toggleColumns: 4 },
  { width: 390, height: 844, fontScale: 1, tileColumns: 3, toggleColumns: 4 },
  { width: 390, height: 844, fontScale: 2, tileColumns: 1, toggleColumns: 3 },
  { width: 1024, height: 768, fontScale: 1, tileColumns: 6, toggleColumns: 8 },
])(
  'width $width at font scale $fontScale gives $tileColumns tile and $toggleColumns toggle columns',
  async ({ tileColumns, toggleColumns, ...window }) => {
    await launchInRoom();

    await setWindow(window);

    expect(getColumnCount(getTile('PC 01'), window.width)).toBe(tileColumns);
    expect(getColumnCount(getToggle('USB'), window.width)).toBe(toggleColumns);
  },
);

test('every control of the room has the platform’s touch target size', async () => {
  await launchInRoom();

  expect(getSmallestTouchTarget()).toBe(MIN_TOUCH_TARGET);
});

test.each(['Settings', 'Scan QR', 'Door signs'])(
  'every control behind “%s” has the platform’s touch target size',
  async (buttonName) => {
    await launchInRoomPicker();

    await pressButton(buttonName);

    expect(getSmallestTouchTarget()).toBe(MIN_TOUCH_TARGET);
  },
);
