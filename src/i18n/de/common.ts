import type * as en from '../en/common';

export const common: typeof en.common = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  dismiss: 'Ausblenden',
  done: 'Fertig',
  retry: 'Wiederholen',
  loading: 'Wird geladen',
  today: 'Heute',
  yesterday: 'Gestern',
  scanQr: 'QR-Code scannen',
  lastUpdated: 'Stand: {{time}}',
  serverReason: 'Der Server meldet: „{{reason}}“',
  andMore: '{{names}} und {{count}} weitere',
  computerCount_one: '{{count}} Computer',
  computerCount_other: '{{count}} Computer',
  selectedCount: '{{count}} ausgewählt',
  storageFailure: {
    title: 'Speichern fehlgeschlagen',
    message:
      'Es wurde nichts geändert. Prüfen Sie den freien Speicher des Telefons und versuchen Sie es erneut.',
  },
};

export const startup: typeof en.startup = {
  unreadableData: {
    title: 'Ihre Daten lassen sich nicht öffnen',
    message:
      'Es wurde nichts gelöscht. Prüfen Sie den freien Speicher, starten Sie das Telefon neu und versuchen Sie es erneut.',
  },
  newerData: {
    title: 'Bitte aktualisieren Sie Raumpult',
    message: 'Ihre Daten stammen aus einer neueren Version der App. Es wurde nichts gelöscht.',
  },
  crash: {
    title: 'Etwas ist schiefgegangen',
    message: 'Ihre Verbindungen bleiben erhalten, und die Sperren im Raum sind unverändert.',
    restart: 'Raumpult neu starten',
  },
};
