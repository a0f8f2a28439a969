import type { en } from './en';

// Makes the compiler check every translation key.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
