import { randomUUID } from 'node:crypto';

import { TEACHER_ACCOUNT, VIEWER_ACCOUNT, type Credentials } from './accounts';

export interface Account extends Credentials {
  canSendCommands: boolean;
}

/** The accounts and their bearer tokens. */
export class SessionStore {
  private readonly accounts: Account[] = [
    { ...TEACHER_ACCOUNT, canSendCommands: true },
    { ...VIEWER_ACCOUNT, canSendCommands: false },
  ];
  private readonly accountsByToken = new Map<string, Account>();

  /** Returns a new token, or null if the credentials match no account. */
  createSession({ username, password }: Credentials): string | null {
    const account = this.findAccountByUsername(username);
    if (account?.password !== password) return null;
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return token;
  }

  findAccountByToken(token: string): Account | undefined {
    return this.accountsByToken.get(token);
  }

  expireSessions(): void {
    this.accountsByToken.clear();
  }

  /** Existing tokens stay valid. */
  setPassword(username: string, password: string): void {
    const account = this.findAccountByUsername(username);
    if (!account) throw new RangeError(`Unknown username "${username}"`);
    account.password = password;
  }

  private findAccountByUsername(username: string): Account | undefined {
    return this.accounts.find((account) => account.username === username);
  }
}
