import type * as en from '../en/errors';

export const errors: typeof en.errors = {
  offline: {
    title: 'Kein Netzwerk',
    message: 'Verbinden Sie das Telefon mit dem WLAN der Schule.',
  },
  timeout: {
    title: 'Der Server antwortet nicht',
    message: 'Prüfen Sie, ob Sie im WLAN der Schule sind, und versuchen Sie es erneut.',
  },
  cancelled: {
    title: 'Abgebrochen',
    message: 'Bitte versuchen Sie es erneut.',
  },
  unknownHost: {
    title: 'Server nicht gefunden',
    message: 'Prüfen Sie die Adresse und ob Sie im WLAN der Schule sind.',
  },
  connectionRefused: {
    title: 'Der Server lehnt die Verbindung ab',
    message: 'Prüfen Sie Adresse und Port, oder fragen Sie Ihre IT-Betreuung, ob der Server läuft.',
  },
  localNetworkDenied: {
    title: 'Kein Zugriff auf das lokale Netzwerk',
    message:
      'Erlauben Sie Raumpult in den Einstellungen des Telefons „Lokales Netzwerk“ und versuchen Sie es erneut.',
  },
  tlsFailure: {
    title: 'Keine sichere Verbindung',
    message:
      'Der Server bietet unter dieser Adresse keine aktuelle Verschlüsselung an. Prüfen Sie den Port.',
  },
  connectionLost: {
    title: 'Die Verbindung wurde unterbrochen',
    message: 'Prüfen Sie den WLAN-Empfang und versuchen Sie es erneut.',
  },
  responseTooLarge: {
    title: 'Die Antwort des Servers ist zu groß',
    message:
      'Raumpult verarbeitet bis zu 2.000 Räume und 1.000 Computer je Raum. Bitte informieren Sie Ihre IT-Betreuung.',
  },
  unexpectedResponse: {
    title: 'Unerwartete Antwort vom Server',
    message: 'Versuchen Sie es erneut. Bleibt es dabei, informieren Sie Ihre IT-Betreuung.',
  },
  missingSecret: {
    title: 'Passwort erforderlich',
    message:
      'Das Passwort ist nicht mehr auf diesem Telefon, etwa nach dem Einspielen einer Sicherung. Bitte geben Sie es erneut ein.',
  },
  invalidCredentials: {
    title: 'Anmeldung abgelehnt',
    message: 'Prüfen Sie Benutzername und Passwort.',
  },
  forbidden: {
    title: 'Für dieses Konto nicht erlaubt',
    message: 'Bitten Sie Ihre IT-Betreuung um die Berechtigung.',
  },
  maintenanceExpired: {
    title: 'Softwarepflegevertrag abgelaufen',
    message:
      'Der Schulserver nimmt keine Befehle an, bis der Vertrag verlängert ist. Bitte informieren Sie Ihre IT-Betreuung.',
  },
  unsupportedInterface: {
    title: 'Serverversion nicht unterstützt',
    message:
      'App und Schulserver passen nicht zusammen. Aktualisieren Sie die App oder informieren Sie Ihre IT-Betreuung.',
  },
  roomNotFound: {
    title: 'Raum nicht gefunden',
    message: 'Diesen Raum gibt es auf dem Server nicht mehr. Wählen Sie einen Raum aus der Liste.',
  },
  rateLimited: {
    title: 'Zu viele Versuche',
    message: 'Warten Sie eine Minute und versuchen Sie es dann erneut.',
  },
  untrustedCertificate: {
    title: 'Unbekanntes Zertifikat',
    message:
      'Das Telefon vertraut dem Zertifikat des Servers nicht, daher wird nichts gesendet. Klären Sie den Fingerabdruck mit Ihrer IT-Betreuung.',
  },
  changedCertificate: {
    title: 'Das Zertifikat des Servers hat sich geändert',
    message:
      'Bis Sie zustimmen, wird nichts gesendet. Fragen Sie Ihre IT-Betreuung, ob der neue Fingerabdruck stimmt.',
  },
};
