export const LANGUAGE_SETTINGS = ['system', 'de', 'en'] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export interface Settings {
  language: LanguageSetting;
  excludeTeacher: boolean;
  confirmPower: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  excludeTeacher: true,
  confirmPower: true,
};
