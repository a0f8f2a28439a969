import { toString as renderQrCode } from 'qrcode';

import { type DoorSign, getNameSizeRatio } from '@/domain/doorSign';

export interface DoorSignTexts {
  language: string;
  title: string;
  instruction: string;
}

const PAGE_WIDTH_MM = 210;

// A sign is smaller than A4 because WebKit and Chromium scale CSS lengths differently in print.
// It uses borders and no fills, which saves toner and prints without background graphics.
const STYLE_SHEET = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  color: #0f172a; text-align: center; -webkit-text-size-adjust: none;
  font-family: Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif;
}
section { padding-top: 16mm; page-break-inside: avoid; }
section + section { page-break-before: always; }
article {
  display: flex; flex-direction: column; width: 176mm; height: 256mm; margin: 0 auto;
  padding: 6mm 12mm 9mm; border: 1.2mm solid #1c4aed; border-radius: 12mm;
}
header {
  display: flex; flex-direction: column; justify-content: center; height: 62mm; overflow: hidden;
}
h1, header p, footer span { overflow: hidden; overflow-wrap: anywhere; }
h1 { flex: none; max-height: 3.6em; line-height: 1.2; letter-spacing: -0.02em; }
header p { flex: none; max-height: 2.4em; margin-top: 3mm; font-size: 7mm; line-height: 1.2; color: #475569; }
svg { flex: none; width: 136mm; height: 136mm; margin: 0 auto; }
article > p { flex: 1; padding: 0 8mm; font-size: 6mm; line-height: 1.3; }
footer {
  display: flex; justify-content: space-between; align-items: baseline; max-height: 17mm;
  padding-top: 5mm; border-top: 0.3mm solid #cbd5e1; overflow: hidden;
}
footer b { margin-right: 8mm; font-size: 6mm; color: #1c4aed; }
footer span { font-size: 4.2mm; color: #475569; text-align: right; }
`;

/**
 * Returns a document with one A4 page for each of `signs`. It awaits `onProgress` after every
 * page, so a caller can yield to the event loop there, or cancel by rejecting.
 */
export async function buildDoorSignsHtml(
  signs: readonly DoorSign[],
  texts: DoorSignTexts,
  onProgress?: (pageCount: number) => Promise<void>,
): Promise<string> {
  const pages: string[] = [];
  for (const sign of signs) {
    pages.push(await buildPage(sign, texts));
    await onProgress?.(pages.length);
  }
  return `<!DOCTYPE html>
<html lang="${escapeHtml(texts.language)}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(texts.title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>${pages.join('')}</body>
</html>`;
}

async function buildPage(sign: DoorSign, { instruction }: DoorSignTexts): Promise<string> {
  const nameSizeMm = (getNameSizeRatio(sign.name) * PAGE_WIDTH_MM).toFixed(1);
  const building = sign.building === null ? '' : `<p>${escapeHtml(sign.building)}</p>`;
  return `<section><article>
<header><h1 style="font-size: ${nameSizeMm}mm">${escapeHtml(sign.name)}</h1>${building}</header>
${await renderQrCode(sign.payloadText, { type: 'svg', errorCorrectionLevel: 'M', margin: 4 })}
<p>${escapeHtml(instruction)}</p>
<footer><b>Raumpult</b><span>${escapeHtml(sign.host)}</span></footer>
</article></section>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
