import { URL as NodeUrl } from 'node:url';

import * as fc from 'fast-check';

import { formatServerAddress, parseServerAddress } from './serverAddress';

// jest-expo installs the URL class that the app has on the phone.
const ExpoUrl = URL;
const HOST = 'server.school.example';
const PROPERTY_OPTIONS = { seed: 443, numRuns: 500 };

const ACCEPTED_SPELLINGS = [
  [HOST, HOST, null],
  ['server', 'server', null],
  ['SERVER.School.Example', HOST, null],
  [`  ${HOST}\n`, HOST, null],
  [`\u00a0${HOST}\u200b`, HOST, null],
  [`${HOST}.`, HOST, null],
  [`https://${HOST}`, HOST, null],
  [`Https://${HOST}/`, HOST, null],
  [`https:// ${HOST}`, HOST, null],
  [`https:/${HOST}`, HOST, null],
  [`https:${HOST}`, HOST, null],
  [`${HOST}:443`, HOST, null],
  [`${HOST}:8443`, HOST, 8443],
  [`${HOST} : 8443`, HOST, 8443],
  [`${HOST}\u00a0:8443`, HOST, 8443],
  [`${HOST}:65535`, HOST, 65535],
  [`https://${HOST}:8443/admin/login?user=a@b#top`, HOST, 8443],
  [`${HOST}/anmeldung/übersicht`, HOST, null],
  [`<https://${HOST}>`, HOST, null],
  [`"${HOST}:8443"`, HOST, 8443],
  [`„${HOST}“`, HOST, null],
  ['xn--brgerschule-thb.example', 'xn--brgerschule-thb.example', null],
  ['1server.school-2.example', '1server.school-2.example', null],
  ['server.01.example', 'server.01.example', null],
  ['10.1.0.1', '10.1.0.1', null],
  ['https://10.1.0.1:8443/', '10.1.0.1', 8443],
  ['[fd00::1]', '[fd00::1]', null],
  ['https://[FD00:0:0:0:0:0:0:0001]:8443/', '[fd00::1]', 8443],
  ['[::ffff:10.1.0.1]', '[::ffff:a01:1]', null],
];

const REFUSED_SPELLINGS = [
  ['', 'empty'],
  [' \u200b ', 'empty'],
  [`http://${HOST}`, 'insecureScheme'],
  [`HTTP://${HOST}:443`, 'insecureScheme'],
  [`http:/${HOST}`, 'insecureScheme'],
  [`smb://${HOST}`, 'unsupportedScheme'],
  [`teacher@${HOST}`, 'embeddedCredentials'],
  [`https://teacher:secret@${HOST}`, 'embeddedCredentials'],
  [`${HOST}:`, 'invalidPort'],
  [`${HOST}:0`, 'invalidPort'],
  [`${HOST}:65536`, 'invalidPort'],
  [`${HOST}:84a3`, 'invalidPort'],
  [`${HOST}:1e3`, 'invalidPort'],
  ['bürgerschule.example', 'nonAsciiHost'],
  ['https://', 'invalidHost'],
  [`https//${HOST}`, 'invalidHost'],
  [`https://https://${HOST}`, 'invalidHost'],
  ['server school', 'invalidHost'],
  ['server,school,example', 'invalidHost'],
  ['server..example', 'invalidHost'],
  ['server%2eexample', 'invalidHost'],
  [`${'a'.repeat(64)}.example`, 'invalidHost'],
  ['10.1', 'invalidHost'],
  ['010.1.0.1', 'invalidHost'],
  ['192.168.001.008', 'invalidHost'],
  ['10.1.0.09', 'invalidHost'],
  ['0x0a.1.0.1', 'invalidHost'],
  ['10.1.0.256', 'invalidHost'],
  ['10.1.0.1.5', 'invalidHost'],
  ['10.1.0.1.8443', 'invalidHost'],
  [`${HOST}.8443`, 'invalidHost'],
  ['8443', 'invalidHost'],
  ['fd00::1', 'invalidHost'],
  ['[fd00::1', 'invalidHost'],
  ['[fd00::g]', 'invalidHost'],
  ['[1::2::3]', 'invalidHost'],
  ['[::ffff:010.1.0.1]', 'invalidHost'],
  ['[]', 'invalidHost'],
];

const hostArbitrary = fc.oneof(fc.domain(), fc.ipV4());
const portArbitrary = fc.option(fc.integer({ min: 1, max: 65535 }).filter((port) => port !== 443));
const addressArbitrary = fc.record(
  { host: hostArbitrary, port: portArbitrary },
  { noNullPrototype: true },
);
const addressLikeTextArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'0129afx.:[]/@%-_ ', '::', 'https://', '10.', '255') }),
  fc.ipV4Extended(),
  fc.ipV6().map((address) => `[${address}]`),
  fc.string({ unit: fc.constantFrom(...'01f:.', '::', '1.2.3.4') }).map((text) => `[${text}]`),
  fc.webUrl({ authoritySettings: { withPort: true, withUserInfo: true, withIPv6: true } }),
  fc.string({ unit: 'binary' }),
);

function parseWithUrlClass(UrlClass, text: string) {
  globalThis.URL = UrlClass;
  return parseServerAddress(text);
}

afterEach(() => {
  globalThis.URL = ExpoUrl;
});

test('the global URL class is not Node’s', () => {
  expect(URL).not.toBe(NodeUrl);
});

describe.each([
  ['Expo', ExpoUrl],
  ['Node', NodeUrl],
])('with the URL class of %s', (_name, UrlClass) => {
  test.each(ACCEPTED_SPELLINGS)('%j is host %s, port %s', (text, host, port) => {
    expect(parseWithUrlClass(UrlClass, text)).toEqual({ ok: true, address: { host, port } });
  });

  test.each(REFUSED_SPELLINGS)('%j is refused as %s', (text, problem) => {
    expect(parseWithUrlClass(UrlClass, text)).toEqual({ ok: false, problem });
  });
});

// Left out: a malformed xn-- label, which only Node's class decodes and which resolves to no host.
test('both URL classes give the same result', () => {
  const property = fc.property(addressLikeTextArbitrary, (text) => {
    expect(parseWithUrlClass(ExpoUrl, text)).toEqual(parseWithUrlClass(NodeUrl, text));
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5000 });
});

test('case, white space, the scheme and a path do not change an address', () => {
  const property = fc.property(
    addressArbitrary,
    fc.constantFrom('', ' ', 'https://', ' HTTPS://'),
    fc.oneof(fc.constantFrom('', ' ', '/'), fc.webPath()),
    (address, prefix, suffix) => {
      const text = `${prefix}${formatServerAddress(address).toUpperCase()}${suffix}`;
      expect(parseServerAddress(text)).toEqual({ ok: true, address });
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('an accepted address is the host that a request to it reaches', () => {
  const results = addressLikeTextArbitrary.map(parseServerAddress).filter(({ ok }) => ok);
  const property = fc.property(results, ({ address }) => {
    const text = formatServerAddress(address);
    expect(new NodeUrl(`https://${text}/api`).host).toBe(text);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('an accepted address is read back unchanged from its formatted text', () => {
  const results = addressLikeTextArbitrary.map(parseServerAddress).filter(({ ok }) => ok);
  const property = fc.property(results, (result) => {
    expect(parseServerAddress(formatServerAddress(result.address))).toEqual(result);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
