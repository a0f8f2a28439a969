import { getCommandOutcome } from '@/domain/actionLog';
import { type Batch, isBatchSending } from '@/domain/batch';
import { type Command, getChannel } from '@/domain/command';
import { trackRequest, trackResponse, type Tracking } from '@/domain/tracking';

import type { Poller } from './poller';
import type { BatchRequest, Notice, RoomDependencies, RoomStore } from './roomState';

/** The one path from a tap to the server: it guards, sends, tracks, logs and refreshes. */
export function createBatchSender(
  store: RoomStore,
  poller: Poller,
  { connectionId, serverRoomId, network, sessions, log }: RoomDependencies,
): (request: BatchRequest) => Promise<void> {
  let lastBatchId = 0;
  /** By id, with their failures so far: the notice may be dismissed between two responses. */
  const batchesInFlight = new Map<number, Batch>();

  function findObstacle(commands: Command[]): Notice | null {
    const { computers, sendingChannels } = store.getState();
    if (!network.getState().isOnline) return { type: 'offline' };
    if (commands.some(({ action }) => sendingChannels.includes(getChannel(action)))) {
      return { type: 'busy' };
    }
    const hasExistingTarget = commands.some(({ targets }) =>
      targets.some(({ serverComputerId }) => computers.has(serverComputerId)),
    );
    return hasExistingTarget ? null : { type: 'computersGone' };
  }

  /** A failure is shown even if a later tap has replaced the batch's notice. */
  function showFailure(batch: Batch, getChanges: (latestBatch: Batch) => Partial<Batch>): void {
    const latestBatch = batchesInFlight.get(batch.id) ?? batch;
    const failedBatch = { ...latestBatch, ...getChanges(latestBatch) };
    batchesInFlight.set(batch.id, failedBatch);
    store.setState({ notice: { type: 'batch', batch: failedBatch } });
  }

  async function sendCommand(
    batch: Batch,
    command: Command,
    trackingBefore: Tracking,
  ): Promise<void> {
    const at = Date.now();
    const channel = getChannel(command.action);
    const session = sessions.getState().getSession(connectionId);
    const response = await session.sendCommand(serverRoomId, command);

    poller.startFollowUps();
    const sendingChannels = store.getState().sendingChannels.filter((other) => other !== channel);
    // Requested before the state changes, so that rendering does not delay the confirmation.
    if (!isBatchSending(batch, sendingChannels)) void poller.pollNow();

    store.setState(({ tracking }) => ({
      tracking: trackResponse(tracking, command, {
        response,
        respondedAt: Date.now(),
        trackingBefore,
      }),
      sendingChannels,
    }));

    const outcome = getCommandOutcome(command, response);
    if (outcome.result !== 'ok') {
      const error = response.ok ? undefined : response.error;
      showFailure(batch, ({ errors }) => ({ errors: { ...errors, [channel]: error } }));
    }
    await log
      .getState()
      .addEntry({ ...outcome, connectionId, roomName: store.getState().roomName, at })
      .catch(() => showFailure(batch, () => ({ hasLogError: true })));
  }

  return async ({ kind, commands, retriedBatch }) => {
    if (sessions.getState().blocks[connectionId]) return;
    const obstacle = findObstacle(commands);
    if (obstacle) {
      store.setState({ notice: obstacle });
      return;
    }

    const batch = retriedBatch ?? {
      id: ++lastBatchId,
      kind,
      commands,
      errors: {},
      hasLogError: false,
    };
    const { tracking, computers, sendingChannels } = store.getState();
    const context = { batchId: batch.id, sentAt: Date.now(), computers };
    const channels = commands.map(({ action }) => getChannel(action));
    const errors = { ...batch.errors };
    for (const channel of channels) delete errors[channel];
    const sentBatch = { ...batch, errors };
    batchesInFlight.set(batch.id, sentBatch);

    store.setState({
      tracking: commands.reduce(
        (result, command) => trackRequest(result, command, context),
        tracking,
      ),
      sendingChannels: [...sendingChannels, ...channels],
      notice: { type: 'batch', batch: sentBatch },
    });
    await Promise.all(commands.map((command) => sendCommand(sentBatch, command, tracking)));
    if (!isBatchSending(batch, store.getState().sendingChannels)) batchesInFlight.delete(batch.id);
  };
}
