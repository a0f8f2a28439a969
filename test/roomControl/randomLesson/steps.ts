import { screen, within } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { ROOM_ID } from '../../helpers/environment';
import {
  getTile,
  getToggle,
  pressButton,
  pressElement,
  pressToggle,
} from '../../helpers/interactions';
import {
  choosePowerAction,
  choosePreset,
  POLL_INTERVAL_MS,
  rebootComputer,
  REQUEST_TIMEOUT_MS,
} from '../../helpers/roomControl';
import { setAppState } from '../../helpers/system';
import { advanceTime } from '../../helpers/time';

export const PUPIL_IDS = ['PC 01', 'PC 02', 'PC 03', 'PC 04', 'PC 05'];
const COMPUTER_IDS = ['Teacher', ...PUPIL_IDS];

export const LOCKS = [
  { lock: 'internet', name: 'Internet', tileText: 'Internet blocked' },
  { lock: 'webFilter', name: 'Web filter', tileText: 'Web filter active' },
  { lock: 'intranet', name: 'Intranet', tileText: 'Intranet blocked' },
  { lock: 'printer', name: 'Printing', tileText: 'Printing blocked' },
  { lock: 'screen', name: 'Screen', tileText: 'Screen locked' },
  { lock: 'input', name: 'Input', tileText: 'Input locked' },
  { lock: 'usb', name: 'USB', tileText: 'USB blocked' },
];
const PRESETS = [
  { name: 'Attention', locks: ['screen', 'input'] },
  { name: 'Exam', locks: ['internet', 'intranet', 'printer', 'usb'] },
  { name: 'Release all', locks: ['internet', 'intranet', 'printer', 'screen', 'input', 'usb'] },
];
const POWER_ACTIONS = [
  { name: 'Wake', action: 'wake' },
  { name: 'Log off', action: 'logoff' },
  { name: 'Restart', action: 'restart' },
  { name: 'Shut down', action: 'shutdown' },
];

const computerId = fc.constantFrom(...COMPUTER_IDS);
const computerIds = fc.subarray(COMPUTER_IDS, { minLength: 1 });
const lock = fc.constantFrom(...LOCKS);
const faults = fc.oneof(
  fc
    .constantFrom('hang', 'hangAfterExecuting', 'htmlError', 'malformedBody', 'rateLimited')
    .map((name) => ({ [name]: true })),
  fc.record({ latencyMs: fc.integer({ min: 100, max: 6000 }) }),
  fc.record({ failingComputerIds: computerIds }),
  fc.record({ ignoringComputerIds: computerIds }),
);
const faultyCalls = fc.constantFrom(null, ['locks', 'power'], ['computers'], ['session']);

function hasButton(name: string) {
  return screen.queryAllByRole('button', { name }).length > 0;
}

async function acceptOpenConfirmation() {
  const heading = screen.queryByText(/^(Log off|Restart|Shut down) \d+ computers?\?$/);
  if (heading) await pressButton(heading.props.children.replace(/ \d+ .*/, ''));
}

async function pressNoticeButton(model, name: string) {
  if (!hasButton(name)) return;
  model.permitForNotice(name);
  await pressButton(name);
  await acceptOpenConfirmation();
}

/** `runStep` receives `{ server, model }` and one value of `parameter`. */
function defineStep(weight: number, parameter, runStep) {
  return { weight, arbitrary: parameter.map((value) => (context) => runStep(context, value)) };
}

const noParameter = fc.constant(null);

const COMMAND_STEPS = [
  defineStep(10, lock, ({ model }, { lock, name }) => {
    model.permitForScope([lock]);
    return pressToggle(name);
  }),
  defineStep(2, lock, async ({ model }, { lock, name }) => {
    model.permitForScope([lock]);
    await pressElement(getToggle(name), 'longPress');
    await pressButton(/^(Allow|Unlock|Turn web filter off)/);
  }),
  defineStep(5, fc.constantFrom(...PRESETS), ({ model }, { name, locks }) => {
    model.permitForScope(locks);
    return choosePreset(name);
  }),
  defineStep(4, fc.constantFrom(...POWER_ACTIONS), async ({ model }, { name, action }) => {
    model.permitForScope([action]);
    await choosePowerAction(name);
    await acceptOpenConfirmation();
  }),
];

const OTHER_USER_STEPS = [
  defineStep(6, computerId, ({ model }, id) => {
    model.toggleSelection(id);
    return pressElement(getTile(id));
  }),
  defineStep(3, noParameter, ({ model }) => {
    model.toggleAll();
    return pressButton(/^Select (all|none)$/);
  }),
  defineStep(5, noParameter, ({ model }) => pressNoticeButton(model, 'Retry')),
  defineStep(5, noParameter, ({ model }) => pressNoticeButton(model, 'Undo')),
  defineStep(3, noParameter, async ({ model }) => {
    if (!hasButton('Lock again')) return;
    const warning = screen.getByRole('alert', { name: /^Lock missing on/ });
    const namedIds = COMPUTER_IDS.filter((id) =>
      within(warning).queryByText(new RegExp(`${id}|more`)),
    );
    model.permitForComputers(
      LOCKS.map(({ lock }) => lock),
      namedIds,
    );
    await pressButton('Lock again');
  }),
];

const ENVIRONMENT_STEPS = [
  defineStep(10, fc.integer({ min: 1, max: 16_000 }), (_, durationMs) => advanceTime(durationMs)),
  defineStep(5, fc.tuple(faults, faultyCalls), ({ server }, [fault, onlyCalls]) => {
    server.resetFaults();
    server.setFaults({ ...fault, onlyCalls });
  }),
  defineStep(4, noParameter, ({ server }) => server.resetFaults()),
  defineStep(4, noParameter, ({ server }) => server.expireSessions()),
  defineStep(4, fc.tuple(computerIds, lock, fc.boolean()), ({ server }, [ids, { lock }, enabled]) =>
    server.setLock(ROOM_ID, ids, lock, enabled),
  ),
  defineStep(2, computerId, ({ server }, id) => rebootComputer(server, id)),
  defineStep(2, computerId, ({ server }, id) =>
    server.updateComputer(ROOM_ID, id, { online: true, loggedInUser: 'pupil.late' }),
  ),
  defineStep(1, noParameter, async () => {
    await setAppState('background');
    await setAppState('active');
  }),
];

/** Independent steps rarely form this sequence, so Retry would remain almost untested. */
const RETRY_STEP = defineStep(
  8,
  fc.tuple(faults, fc.oneof(...COMMAND_STEPS), fc.boolean()),
  async (context, [fault, runCommandStep, isFaultResolved]) => {
    const { server, model } = context;
    server.resetFaults();
    server.setFaults({ ...fault, onlyCalls: ['locks', 'power'] });
    await runCommandStep(context);
    await advanceTime(REQUEST_TIMEOUT_MS + POLL_INTERVAL_MS);
    model.checkCommands();
    if (isFaultResolved) server.resetFaults();
    await pressNoticeButton(model, 'Retry');
  },
);

export function generateSteps(seed: number, stepCount: number) {
  const step = fc.oneof(...COMMAND_STEPS, ...OTHER_USER_STEPS, ...ENVIRONMENT_STEPS, RETRY_STEP);
  return fc.sample(step, { seed, numRuns: stepCount, unbiased: true });
}
