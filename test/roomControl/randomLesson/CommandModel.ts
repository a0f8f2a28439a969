/** Allows one execution of the lock or power action `name`, on at most `computerIds`. */
interface Permit {
  name: string;
  computerIds: string[];
}

/** What the user's taps allow the server to execute. It shares no code with the app. */
export class CommandModel {
  readonly selectedIds = new Set<string>();
  /** Executed commands with a target that no tap covers. */
  readonly outOfScopeCommands = [];
  /** Executed commands whose tap had been executed already, or had ended. */
  readonly repeatedCommands = [];
  readonly noticeTapCounts = { Retry: 0, Undo: 0 };

  private openPermits: Permit[] = [];
  /** The permits of the taps whose result the notice can show. */
  private noticePermits: Permit[] = [];
  private checkedCommandCount = 0;
  private isIdle = true;

  constructor(
    private readonly pupilIds: string[],
    private readonly server,
    private readonly transport,
  ) {}

  toggleSelection(computerId: string) {
    if (!this.selectedIds.delete(computerId)) this.selectedIds.add(computerId);
  }

  toggleAll() {
    if (this.selectedIds.size > 0) this.selectedIds.clear();
    else this.pupilIds.forEach((id) => this.selectedIds.add(id));
  }

  permitForScope(names: string[]) {
    const computerIds = this.selectedIds.size > 0 ? [...this.selectedIds] : this.pupilIds;
    this.permitForComputers(names, computerIds);
  }

  permitForComputers(names: string[], computerIds: string[]) {
    const permits = names.map((name) => ({ name, computerIds }));
    // A request in flight can still fail and take the notice back.
    this.noticePermits = this.isIdle ? permits : [...this.noticePermits, ...permits];
    this.openPermits.push(...permits);
  }

  /** Retry and Undo stay within the targets of the tap that they belong to. */
  permitForNotice(buttonName: string) {
    this.noticeTapCounts[buttonName]++;
    this.openPermits.push(...this.noticePermits);
  }

  /** Matches the commands executed since the last call against the permits. */
  checkCommands() {
    const { executedCommands } = this.server;
    for (const command of executedCommands.slice(this.checkedCommandCount)) {
      this.consumePermit(command);
    }
    this.checkedCommandCount = executedCommands.length;
    // With no request in flight, no earlier tap can cause another command.
    this.isIdle = this.transport.pendingRequestCount === 0;
    if (this.isIdle) this.openPermits = [];
  }

  private consumePermit(command) {
    const permits = this.openPermits.filter(
      ({ name }) => name === (command.lock ?? command.action),
    );
    const [permit] = permits
      .filter(({ computerIds }) => command.computerIds.every((id) => computerIds.includes(id)))
      .sort((first, second) => first.computerIds.length - second.computerIds.length);

    if (permit) this.openPermits.splice(this.openPermits.indexOf(permit), 1);
    else if (permits.length > 0) this.outOfScopeCommands.push(command);
    else this.repeatedCommands.push(command);
  }
}
