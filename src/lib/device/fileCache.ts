import { File, Paths } from 'expo-file-system';

export interface FileCache {
  /** Replaces any file named `fileName`, and returns its URI. */
  writePng(fileName: string, base64: string): Promise<string>;
}

export const deviceFileCache: FileCache = {
  async writePng(fileName, base64) {
    const file = new File(Paths.cache, fileName);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};
