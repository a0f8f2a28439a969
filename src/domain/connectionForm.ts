import { type Connection, MAX_LABEL_LENGTH } from './connection';
import { type AddressProblem, parseServerAddress, type ServerAddress } from './serverAddress';

export interface ConnectionFormValues {
  label: string;
  address: string;
  username: string;
  password: string;
}

export type FormProblem =
  | AddressProblem
  | 'labelEmpty'
  | 'labelTooLong'
  | 'usernameEmpty'
  | 'passwordEmpty'
  | 'passwordForNewHost'
  | 'passwordForNewCertificate';

export type FormProblems = Partial<Record<keyof ConnectionFormValues, FormProblem>>;

export interface ConnectionFields {
  label: string;
  address: ServerAddress;
  username: string;
  /** Never trimmed. Blank keeps the stored password. */
  password: string;
}

type FormResult = { ok: true; fields: ConnectionFields } | { ok: false; problems: FormProblems };

/** `stored` is the connection whose stored password may be kept, if there is one. */
export function parseConnectionForm(
  values: ConnectionFormValues,
  stored: Pick<Connection, 'host'> | null,
): FormResult {
  // Composed, so that a pasted umlaut counts as one character.
  const label = values.label.trim().normalize();
  const username = values.username.trim();
  const { password } = values;
  const addressResult = parseServerAddress(values.address);
  const problems: FormProblems = {};

  if (label === '') problems.label = 'labelEmpty';
  if ([...label].length > MAX_LABEL_LENGTH) problems.label = 'labelTooLong';
  if (!addressResult.ok) problems.address = addressResult.problem;
  if (username === '') problems.username = 'usernameEmpty';
  if (password === '') {
    if (stored === null) problems.password = 'passwordEmpty';
    else if (addressResult.ok && addressResult.address.host !== stored.host) {
      problems.password = 'passwordForNewHost';
    }
  }

  if (!addressResult.ok || Object.keys(problems).length > 0) return { ok: false, problems };
  return { ok: true, fields: { label, address: addressResult.address, username, password } };
}
