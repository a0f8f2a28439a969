import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ActivityIndicator, Modal } from 'react-native';

import { launchInRoom } from '../helpers/environment';
import { pressButton, pressToggle } from '../helpers/interactions';

async function setMotionReduced(isReduced) {
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.find(
    ([eventName]) => eventName === 'reduceMotionChanged',
  );
  await act(async () => listener(isReduced));
}

test.each([
  [false, 'fade'],
  [true, 'none'],
])(
  'with reduced motion %s, a sheet opens with the animation "%s"',
  async (isReduced, animation) => {
    await launchInRoom();
    await setMotionReduced(isReduced);

    await pressButton('Power');

    expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(animation);
  },
);

test.each([
  [false, 2],
  [true, 0],
])('with reduced motion %s, a pending lock shows %i spinners', async (isReduced, spinnerCount) => {
  const { server } = await launchInRoom();
  await setMotionReduced(isReduced);
  server.setFaults({ hang: true });

  await pressToggle('Internet');

  expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(spinnerCount);
});
