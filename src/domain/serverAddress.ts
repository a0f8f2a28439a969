export interface ServerAddress {
  /** Lower case; an IPv6 address keeps its brackets. */
  host: string;
  /** Null for 443. */
  port: number | null;
}

export type AddressProblem =
  | 'empty'
  | 'insecureScheme'
  | 'unsupportedScheme'
  | 'embeddedCredentials'
  | 'invalidPort'
  | 'nonAsciiHost'
  | 'invalidHost';

export type AddressResult =
  { ok: true; address: ServerAddress } | { ok: false; problem: AddressProblem };

const HTTPS_PORT = 443;
const MAX_PORT = 65_535;
// Zero-width and direction marks come along when an address is copied from a document.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
// Mail programs and instructions put an address in quotation marks or angle brackets.
const ENCLOSING_MARKS = /^[<"'„“‚‘«»]|[>"'“”‘’«»]$/g;
const SCHEME_AND_AUTHORITY = /^(?:([a-z][a-z0-9+-]*):\/\/|(https?):\/?(?!\d+(?:\/|$)))?([^/\\?#]*)/;
const HOST_AND_PORT = /^(\[.*\]|[^:]*)(?::([^:]*))?$/;
// Expo's URL class accepts "10.0.0.08" and "[::010.0.0.1]", which the standard refuses.
const ZERO_PADDED_IPV4 = /(^|\.)0\d+]?$|[:.]0\d+\.[\d.]+]$/;
const HOST_NAME = /^(?=.{1,253}$)[a-z0-9_-]{1,63}(\.[a-z0-9_-]{1,63})*$/;

/** Reads an address as people type or paste it. Any path is dropped. */
export function parseServerAddress(text: string): AddressResult {
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '').trim();
  const cleanText = visibleText.replace(ENCLOSING_MARKS, '').trim().toLowerCase();
  if (cleanText === '') return { ok: false, problem: 'empty' };

  const [, fullScheme, mistypedScheme, authority = ''] = SCHEME_AND_AUTHORITY.exec(cleanText) ?? [];
  const scheme = fullScheme ?? mistypedScheme ?? 'https';
  if (scheme === 'http') return { ok: false, problem: 'insecureScheme' };
  if (scheme !== 'https') return { ok: false, problem: 'unsupportedScheme' };
  if (authority.includes('@')) return { ok: false, problem: 'embeddedCredentials' };

  const [, hostText = '', portText] = HOST_AND_PORT.exec(authority) ?? [];
  // The phone's URL class has no punycode.
  if (/[^\x00-\x7f]/.test(hostText.trim())) return { ok: false, problem: 'nonAsciiHost' };
  const host = normalizeHost(hostText.trim());
  if (host === null) return { ok: false, problem: 'invalidHost' };

  const port = portText === undefined ? HTTPS_PORT : parsePort(portText.trim());
  if (port === null) return { ok: false, problem: 'invalidPort' };
  return { ok: true, address: { host, port: port === HTTPS_PORT ? null : port } };
}

export function formatServerAddress({ host, port }: ServerAddress): string {
  return port === null ? host : `${host}:${port}`;
}

export function isSameAddress(first: ServerAddress, second: ServerAddress): boolean {
  return first.host === second.host && first.port === second.port;
}

function parsePort(text: string): number | null {
  const port = Number(text);
  return /^\d+$/.test(text) && port >= 1 && port <= MAX_PORT ? port : null;
}

function normalizeHost(text: string): string | null {
  const host = text.replace(/\.$/, '');
  // "https//host" lacks its colon; the scheme must not be taken for the host.
  if (/^https?$/.test(host) || !URL.canParse(`https://${host}`)) return null;
  if (ZERO_PADDED_IPV4.test(host)) return null;

  const { hostname } = new URL(`https://${host}`);
  if (host.startsWith('[')) return hostname;
  // URL turns "10.1" and "010.0.0.1" into other IPv4 addresses, which must not get the password.
  return hostname === host && HOST_NAME.test(host) ? host : null;
}
