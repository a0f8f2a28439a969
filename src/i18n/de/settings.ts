import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: 'Einstellungen',
  language: 'Sprache',
  languages: {
    system: 'System',
    de: 'Deutsch',
    en: 'English',
  },
  roomControl: 'Raumsteuerung',
  server: 'Server',
  excludeTeacher: {
    title: 'Lehrercomputer ausnehmen',
    message: 'Befehle für den ganzen Raum lassen ihn aus.',
  },
  confirmPower: {
    title: 'Neustart bestätigen',
    message: 'Herunterfahren und Abmelden fragen immer nach.',
  },
  savedCount: '{{count}} gespeichert',
  version: 'Raumpult {{version}}',
};
