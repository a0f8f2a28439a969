import { createHash, X509Certificate } from 'node:crypto';

import { generate } from 'selfsigned';

export interface Certificate {
  certificatePem: string;
  privateKeyPem: string;
  /** SHA-256, as 64 lower-case hex digits. */
  fingerprint: string;
}

/** The certificate that a listener currently presents. */
export interface ReplaceableCertificate {
  readonly fingerprint: string;
  /** Resolves with the new fingerprint. */
  replaceCertificate(): Promise<string>;
}

const IP_ADDRESS_NAME_TYPE = 7;

export function computeFingerprint(certificateDer: Buffer): string {
  return createHash('sha256').update(certificateDer).digest('hex');
}

/** Generates a self-signed certificate that is valid for 127.0.0.1 only. */
export async function generateCertificate(): Promise<Certificate> {
  const pems = await generate([{ name: 'commonName', value: 'Raumpult fake server' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  return {
    certificatePem: pems.cert,
    privateKeyPem: pems.private,
    fingerprint: computeFingerprint(new X509Certificate(pems.cert).raw),
  };
}
