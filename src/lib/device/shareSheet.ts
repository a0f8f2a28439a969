import { shareAsync } from 'expo-sharing';

export interface ShareSheet {
  /** Resolves when the sheet closes, also if the user cancels. */
  shareFile(uri: string, mimeType: 'image/png' | 'application/pdf'): Promise<void>;
}

export const deviceShareSheet: ShareSheet = {
  // Only Android needs `mimeType`; iOS goes by the file's extension.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
