import type * as en from '../en/log';

export const log: typeof en.log = {
  title: 'Verlauf',
  clear: 'Leeren',
  roomScope: 'Raum ({{count}})',
  failedNames: 'Fehlgeschlagen: {{names}}',
  results: {
    ok: 'Erledigt',
    partial: 'Teilweise',
    failed: 'Fehler',
  },
  empty: {
    title: 'Noch kein Verlauf',
    message: 'Hier erscheinen die letzten 200 Befehle, die Sie von diesem Telefon senden.',
  },
  confirmClear: {
    title: 'Verlauf leeren?',
    message:
      'Alle Einträge werden von diesem Telefon entfernt. Die Sperren in den Räumen bleiben bestehen.',
    confirm: 'Verlauf leeren',
  },
};
