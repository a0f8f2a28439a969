import type * as en from '../en/qr';

export const scanner: typeof en.scanner = {
  title: 'Code scannen',
  hint: 'Richten Sie die Kamera auf den QR-Code an der Tür.',
  opening: 'Raum wird geöffnet…',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  chooseManually: 'Manuell auswählen',
  openSettings: 'Einstellungen öffnen',
  camera: {
    undetermined: {
      title: 'Mit der Kamera scannen',
      message: 'Raumpult liest mit der Kamera nur Raumcodes. Es wird kein Bild gespeichert.',
    },
    denied: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Raumpult braucht die Kamera, um Raumcodes zu lesen. Erlauben Sie den Zugriff in den Einstellungen oder wählen Sie den Raum aus der Liste.',
    },
    failed: {
      title: 'Die Kamera startet nicht',
      message:
        'Schließen Sie andere Apps, die die Kamera nutzen, und versuchen Sie es erneut, oder wählen Sie den Raum aus der Liste.',
    },
  },
  notRoomCode: {
    title: 'Kein Raumcode',
    message: 'Scannen Sie einen QR-Code, der mit Raumpult erstellt wurde.',
  },
  newerVersion: {
    title: 'Bitte aktualisieren Sie Raumpult',
    message: 'Dieser Code stammt aus einer neueren Version der App.',
  },
  unknownServer: {
    title: 'Server hinzufügen?',
    caution:
      'Ein Code an der Tür lässt sich leicht austauschen. Geben Sie Ihr Passwort nur ein, wenn dies der Server Ihrer Schule ist.',
  },
  chooseConnection: {
    title: 'Welche Verbindung?',
    message: 'Sie haben mehrere Zugänge zu diesem Server.',
  },
};

export const roomCode: typeof en.roomCode = {
  title: 'Raumcode',
  imageLabel: 'QR-Code für {{name}}',
  hint: 'Hängen Sie den Code an die Tür. Er enthält kein Passwort.',
  signTitle: 'Türschild {{name}}',
  mailBody:
    'Im Anhang finden Sie den QR-Code für „{{name}}“. Scannen Sie ihn mit der App Raumpult, um den Raum zu öffnen. Er enthält kein Passwort.',
  idTooLong: {
    title: 'Kein Code möglich',
    message:
      'Die Kennung des Raums auf dem Server ist zu lang für einen QR-Code. Bitte informieren Sie Ihre IT-Betreuung.',
  },
};

export const doorSigns: typeof en.doorSigns = {
  title: 'Türschilder',
  previewLabel: 'Vorschau des Türschilds für {{name}}',
  roomCount_one: '{{count}} Raum',
  roomCount_other: '{{count}} Räume',
  progress: 'Seite {{builtPageCount}} von {{pageCount}}…',
  hint: 'Ein PDF mit einer A4-Seite je Raum.\nDrucken Sie es einseitig.',
  instruction: 'Für Lehrkräfte: Scannen Sie den Code mit der App Raumpult, um den Raum zu öffnen.',
  omitted_one: '{{count}} Raum erhält kein Schild: Seine Kennung ist zu lang für einen QR-Code.',
  omitted_other:
    '{{count}} Räume erhalten kein Schild: Ihre Kennungen sind zu lang für einen QR-Code.',
};

export const exporting: typeof en.exporting = {
  mail: 'Per E-Mail senden',
  share: 'Teilen',
  print: 'Drucken',
  shareInstead: 'Code teilen',
  problems: {
    noMailAccount: {
      title: 'Kein E-Mail-Konto',
      message: 'Richten Sie eines ein oder teilen Sie den Code über eine andere App.',
    },
    mail: {
      title: 'E-Mail nicht erstellt',
      message: 'Versuchen Sie es erneut oder wählen Sie „Teilen“.',
    },
    share: {
      title: 'Teilen nicht möglich',
      message: 'Prüfen Sie den freien Speicher des Telefons und versuchen Sie es erneut.',
    },
    print: {
      title: 'Drucken nicht möglich',
      message:
        'Versuchen Sie es erneut oder wählen Sie „Teilen“, um an einem anderen Gerät zu drucken.',
    },
  },
};
