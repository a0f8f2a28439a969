import { ROOM_ID } from '../../helpers/environment';
import {
  createLab,
  getTileLabels,
  launchInLab,
  POLL_INTERVAL_MS,
  REQUEST_TIMEOUT_MS,
} from '../../helpers/roomControl';
import { advanceTime } from '../../helpers/time';
import { CommandModel } from './CommandModel';
import { generateSteps, LOCKS, PUPIL_IDS } from './steps';

const SEED = 20270111;
const STEP_COUNT = 600;
const STEPS_PER_COMPARISON = 50;
/** A command, a sign-in and the repeated command can each time out before the next poll. */
const SETTLING_DURATION_MS = 3 * REQUEST_TIMEOUT_MS + 2 * POLL_INTERVAL_MS;
const TEST_TIMEOUT_MS = 300_000;

function readDisplayedState() {
  return getTileLabels().map((label) => {
    const [name, presence, ...texts] = label.replace(', Teacher computer', '').split(', ');
    const locks = LOCKS.filter(({ tileText }) => texts.includes(tileText));
    return { name, presence, locks: locks.map(({ lock }) => lock) };
  });
}

function readServerState(server) {
  return server.getComputers(ROOM_ID).map(({ name, online, loggedInUser, locks }) => ({
    name,
    presence: online ? (loggedInUser ?? 'Not logged in') : 'Off',
    locks: LOCKS.map(({ lock }) => lock).filter((lock) => locks[lock] === 'on'),
  }));
}

/** Runs `steps`, and records both states after each fault-free pause. */
async function runLesson(steps) {
  const { server, device } = await launchInLab({
    room: createLab({ 'PC 04': { online: false }, 'PC 05': { mac: null } }, PUPIL_IDS.length),
    lockDelayMs: 800,
  });
  const model = new CommandModel(PUPIL_IDS, server, device.transport);
  const displayedStates = [];
  const serverStates = [];

  for (const [index, runStep] of steps.entries()) {
    await runStep({ server, model });
    model.checkCommands();
    if ((index + 1) % STEPS_PER_COMPARISON > 0) continue;

    server.resetFaults();
    await advanceTime(SETTLING_DURATION_MS);
    model.checkCommands();
    displayedStates.push(readDisplayedState());
    serverStates.push(readServerState(server));
  }
  return { server, model, displayedStates, serverStates };
}

test(
  `${STEP_COUNT} random steps keep each command in scope, run it once and end in the server's state`,
  async () => {
    const steps = generateSteps(SEED, STEP_COUNT);

    const { server, model, displayedStates, serverStates } = await runLesson(steps);

    expect(server.executedCommands.length).toBeGreaterThan(STEP_COUNT / 4);
    expect(model.noticeTapCounts.Retry).toBeGreaterThan(10);
    expect(model.noticeTapCounts.Undo).toBeGreaterThan(10);
    expect(model.outOfScopeCommands).toEqual([]);
    expect(model.repeatedCommands).toEqual([]);
    expect(displayedStates).toEqual(serverStates);
  },
  TEST_TIMEOUT_MS,
);
