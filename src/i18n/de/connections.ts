import type * as en from '../en/connections';

export const connections: typeof en.connections = {
  title: 'Verbindungen',
  add: 'Verbindung hinzufügen',
  edit: 'Verbindung bearbeiten',
  delete: 'Verbindung löschen',
  makeDefault: 'Als Standard festlegen',
  makeDefaultHint: 'Öffnet sich beim Start der App',
  default: 'Standard',
  options: 'Optionen für {{label}}',
  lastUsed: 'Zuletzt verwendet: {{time}}',
  neverUsed: 'Noch nicht verwendet',
  manage: 'Verbindungen verwalten',
  switch: 'Verbindung wechseln',
  chooseAnother: 'Andere Verbindung wählen',
  signInAgain: 'Erneut anmelden',
  signInFailed: 'Anmeldung fehlgeschlagen',
  empty: {
    title: 'Noch keine Serververbindung',
    message: 'Verbinden Sie sich mit Ihrem Schulserver, um die Computer im Klassenraum zu steuern.',
  },
  confirmDelete: {
    title: '„{{label}}“ löschen?',
    message:
      'Passwort, Raumliste und Verlauf werden von diesem Telefon entfernt. Auf dem Server ändert sich nichts.',
    confirm: 'Löschen',
  },
};

export const editor: typeof en.editor = {
  introduction: 'Melden Sie sich mit Ihrem Schulkonto an.',
  label: 'Bezeichnung',
  labelPlaceholder: 'Name Ihrer Schule',
  address: 'Serveradresse',
  addressPlaceholder: 'server.schule.example',
  username: 'Benutzername',
  password: 'Passwort',
  keepPassword: 'Leer lassen, um das gespeicherte Passwort zu behalten.',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  save: 'Testen und speichern',
  saving: 'Anmeldung läuft …',
  discard: {
    title: 'Eingaben verwerfen?',
    message: 'Ihre Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
  },
  problems: {
    labelEmpty: 'Geben Sie eine Bezeichnung ein.',
    labelTooLong: 'Verwenden Sie höchstens 40 Zeichen.',
    usernameEmpty: 'Geben Sie Ihren Benutzernamen ein.',
    passwordEmpty: 'Geben Sie Ihr Passwort ein.',
    passwordForNewHost:
      'Geben Sie das Passwort erneut ein: Das gespeicherte wird nie an einen anderen Server gesendet.',
    passwordForNewCertificate:
      'Der Server hat ein neues Zertifikat. Geben Sie Ihr Passwort ein, um es zu prüfen.',
    empty: 'Geben Sie die Adresse des Servers ein.',
    insecureScheme: 'http:// ist unverschlüsselt. Verwenden Sie die https://-Adresse des Servers.',
    unsupportedScheme: 'Hier sind nur https://-Adressen möglich.',
    embeddedCredentials:
      'Lassen Sie alles bis zum @ weg. Benutzername und Passwort gehören in die Felder darunter.',
    invalidPort: 'Der Port nach dem Doppelpunkt muss eine Zahl von 1 bis 65535 sein.',
    nonAsciiHost:
      'Die Adresse enthält einen Umlaut oder ein Sonderzeichen. Verwenden Sie die xn--Schreibweise oder die IP-Adresse.',
    invalidHost:
      'Das ist keine Serveradresse. Beispiele: server.schule.example, 10.0.0.1:8443, [fd00::1]',
  },
};

export const certificate: typeof en.certificate = {
  fingerprint: 'SHA-256-Fingerabdruck',
  newFingerprint: 'Neuer SHA-256-Fingerabdruck',
  savedFingerprint: 'Gespeicherter SHA-256-Fingerabdruck',
  trust: 'Vertrauen und speichern',
  untrustedCertificate: {
    title: 'Ist das der Server Ihrer Schule?',
    message:
      'Das Telefon kennt das Zertifikat von {{host}} nicht. Vergleichen Sie den Fingerabdruck mit dem Ihrer IT-Betreuung. Ihr Passwort wurde nicht gesendet.',
  },
  changedCertificate: {
    title: 'Dem neuen Zertifikat vertrauen?',
    message:
      '{{host}} zeigt ein anderes Zertifikat als bisher. Fahren Sie nur fort, wenn Ihre IT-Betreuung den neuen Fingerabdruck bestätigt. Ihr Passwort wurde nicht gesendet.',
  },
};
