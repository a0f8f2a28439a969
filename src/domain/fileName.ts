const MAX_STEM_LENGTH = 80;
const TRANSLITERATIONS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  Ä: 'Ae',
  Ö: 'Oe',
  Ü: 'Ue',
  ß: 'ss',
};

/** Returns a name such as "Raumpult-QR-Uebungsraum-2.png", safe in paths, URIs and mail headers. */
export function createFileName(title: string, extension: 'png' | 'pdf'): string {
  const stem = `Raumpult ${title}`
    .normalize('NFC')
    .replace(/[äöüÄÖÜß]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/-$/, '');
  return `${stem}.${extension}`;
}
