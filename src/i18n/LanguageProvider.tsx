import { useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { LanguageSetting } from '@/domain/settings';

import { de } from './de';
import { en } from './en';

const RESOURCES = { de: { translation: de }, en: { translation: en } };

interface LanguageProviderProps {
  setting: LanguageSetting;
  children: ReactNode;
}

/** `system` follows the first of the device's languages that the app has, otherwise English. */
export function LanguageProvider({ setting, children }: LanguageProviderProps): ReactElement {
  const systemLanguage = useLocales().find(
    ({ languageCode }) => languageCode === 'de' || languageCode === 'en',
  )?.languageCode;
  const language = setting === 'system' ? (systemLanguage ?? 'en') : setting;

  const i18n = useMemo(() => {
    const instance = createInstance();
    // React Native renders text verbatim, so values need no escaping.
    void instance.init({
      lng: language,
      resources: RESOURCES,
      interpolation: { escapeValue: false },
    });
    return instance;
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
