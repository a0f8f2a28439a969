import { create } from 'zustand';

/** The device's language tags, most preferred first. */
export const fakeLocales = create<string[]>(() => ['en-GB']);

/** Replaces expo-localization's hook. */
export function useLocales() {
  return fakeLocales().map((languageTag) => ({
    languageTag,
    languageCode: languageTag.slice(0, 2),
  }));
}
