import type { Services } from '@/lib/device/services';

import { standInControls, type StandInOutput } from './standInControls';

const fileNamesByUri = new Map<string, string>();

function storeFile(fileName: string, content: Blob): string {
  const uri = URL.createObjectURL(content);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

function recordOutput(fields: Omit<StandInOutput, 'fileName'>): StandInOutput {
  if (standInControls.isExportFailing) throw new Error('standIns.isExportFailing is true');
  const output = { ...fields, fileName: fileNamesByUri.get(fields.uri) ?? '' };
  standInControls.outputs.push(output);
  return output;
}

function downloadOutput({ uri, fileName }: StandInOutput): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

function printOutput({ uri }: StandInOutput): void {
  const frame = Object.assign(document.createElement('iframe'), { src: uri, hidden: true });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** Mail and Share download the file. A page cannot write a PDF, so the HTML takes its place. */
export const browserExports: Pick<
  Services,
  'fileCache' | 'mailComposer' | 'shareSheet' | 'printer'
> = {
  fileCache: {
    async writePng(fileName, base64) {
      const response = await fetch(`data:image/png;base64,${base64}`);
      return storeFile(fileName, await response.blob());
    },
  },
  mailComposer: {
    isAvailable: async () => standInControls.hasMailAccount,
    composeMail: async ({ subject, attachmentUri }) =>
      downloadOutput(recordOutput({ kind: 'mail', uri: attachmentUri, subject })),
  },
  shareSheet: {
    shareFile: async (uri) => downloadOutput(recordOutput({ kind: 'share', uri })),
  },
  printer: {
    createPdf: async (fileName, html) =>
      storeFile(`${fileName}.html`, new Blob([html], { type: 'text/html' })),
    printPdf: async (uri) => printOutput(recordOutput({ kind: 'print', uri })),
  },
};
