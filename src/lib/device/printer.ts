import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

export interface Printer {
  /** Renders `html` on A4 pages into the cache file `fileName`, and returns its URI. */
  createPdf(fileName: string, html: string): Promise<string>;
  /** Opens the system's print dialog. Cancelling it is not a failure. */
  printPdf(uri: string): Promise<void>;
}

/** The default page size is US Letter. */
const A4_SIZE_POINTS = { width: 595, height: 842 };
/** iOS rejects with this code when the user closes the dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export const devicePrinter: Printer = {
  async createPdf(fileName, html) {
    // Without textZoom, Android applies the system's font size to the page.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (exception) {
      if ((exception as { code?: string }).code !== CANCELLATION_CODE) throw exception;
    }
  },
};
