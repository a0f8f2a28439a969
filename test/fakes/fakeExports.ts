/** The file cache, mail composer, share sheet and printer. `files` maps a URI to base64 or HTML. */
export function createFakeExports() {
  const files = new Map<string, string>();

  async function writeFile(fileName: string, content: string) {
    const uri = `file:///cache/${fileName}`;
    files.set(uri, content);
    return uri;
  }

  return {
    files,
    fileCache: { writePng: jest.fn(writeFile) },
    mailComposer: { isAvailable: jest.fn(async () => true), composeMail: jest.fn(async () => {}) },
    shareSheet: { shareFile: jest.fn(async () => {}) },
    printer: { createPdf: jest.fn(writeFile), printPdf: jest.fn(async () => {}) },
  };
}
