export const connections = {
  title: 'Connections',
  add: 'Add connection',
  edit: 'Edit connection',
  delete: 'Delete connection',
  makeDefault: 'Make default',
  makeDefaultHint: 'Opens when the app starts',
  default: 'Default',
  options: 'Options for {{label}}',
  lastUsed: 'Last used {{time}}',
  neverUsed: 'Not used yet',
  manage: 'Manage connections',
  switch: 'Switch connection',
  chooseAnother: 'Choose another connection',
  signInAgain: 'Sign in again',
  signInFailed: 'Sign-in failed',
  empty: {
    title: 'No server connection yet',
    message: 'Connect to your school server to control the computers in your classroom.',
  },
  confirmDelete: {
    title: 'Delete “{{label}}”?',
    message:
      'Its password, room list and activity are removed from this phone. Nothing changes on the server.',
    confirm: 'Delete',
  },
};

export const editor = {
  introduction: 'Sign in with your account on the school server.',
  label: 'Label',
  labelPlaceholder: 'Your school’s name',
  address: 'Server address',
  addressPlaceholder: 'server.school.example',
  username: 'User name',
  password: 'Password',
  keepPassword: 'Leave blank to keep the saved password.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  save: 'Test and save',
  saving: 'Signing in…',
  discard: {
    title: 'Discard your entries?',
    message: 'What you have typed has not been saved.',
    confirm: 'Discard',
  },
  problems: {
    labelEmpty: 'Enter a label.',
    labelTooLong: 'Use at most 40 characters.',
    usernameEmpty: 'Enter your user name.',
    passwordEmpty: 'Enter your password.',
    passwordForNewHost: 'Enter the password again: the saved one is never sent to another server.',
    passwordForNewCertificate:
      'The server has a new certificate. Enter your password to review it.',
    empty: 'Enter the server’s address.',
    insecureScheme: 'http:// is not encrypted. Use the server’s https:// address.',
    unsupportedScheme: 'Only https:// addresses work here.',
    embeddedCredentials:
      'Leave out everything up to the @. User name and password go in the fields below.',
    invalidPort: 'The port after the colon must be a number from 1 to 65535.',
    nonAsciiHost:
      'The address contains an umlaut or special character. Use its xn-- spelling or the IP address.',
    invalidHost:
      'This is not a server address. Examples: server.school.example, 10.0.0.1:8443, [fd00::1]',
  },
};

export const certificate = {
  fingerprint: 'SHA-256 fingerprint',
  newFingerprint: 'New SHA-256 fingerprint',
  savedFingerprint: 'Saved SHA-256 fingerprint',
  trust: 'Trust and save',
  untrustedCertificate: {
    title: 'Is this your school’s server?',
    message:
      'This phone doesn’t know the certificate of {{host}}. Compare the fingerprint with the one from your IT administrator. Your password has not been sent.',
  },
  changedCertificate: {
    title: 'Trust the new certificate?',
    message:
      '{{host}} shows another certificate than before. Continue only if your IT administrator confirms the new fingerprint. Your password has not been sent.',
  },
};
