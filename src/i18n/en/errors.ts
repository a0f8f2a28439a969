export const errors = {
  offline: {
    title: 'No network',
    message: 'Connect this phone to the school’s Wi-Fi.',
  },
  timeout: {
    title: 'The server didn’t answer',
    message: 'Check that you are on the school’s Wi-Fi and try again.',
  },
  cancelled: {
    title: 'Cancelled',
    message: 'Please try again.',
  },
  unknownHost: {
    title: 'Server not found',
    message: 'Check the address and that you are on the school’s Wi-Fi.',
  },
  connectionRefused: {
    title: 'The server refused the connection',
    message:
      'Check the address and port, or ask your IT administrator whether the server is running.',
  },
  localNetworkDenied: {
    title: 'No access to the local network',
    message: 'Allow “Local Network” for Raumpult in the phone’s settings, then try again.',
  },
  tlsFailure: {
    title: 'No secure connection',
    message: 'The server offers no up-to-date encryption at this address. Check the port.',
  },
  connectionLost: {
    title: 'The connection was interrupted',
    message: 'Check the Wi-Fi signal and try again.',
  },
  responseTooLarge: {
    title: 'The server’s answer is too large',
    message:
      'Raumpult handles up to 2,000 rooms and 1,000 computers a room. Please tell your IT administrator.',
  },
  unexpectedResponse: {
    title: 'Unexpected answer from the server',
    message: 'Try again. If it keeps happening, tell your IT administrator.',
  },
  missingSecret: {
    title: 'Password needed',
    message:
      'The password is no longer on this phone, for example after restoring a backup. Please enter it again.',
  },
  invalidCredentials: {
    title: 'Sign-in refused',
    message: 'Check the user name and password.',
  },
  forbidden: {
    title: 'Not allowed for this account',
    message: 'Ask your IT administrator for the permission.',
  },
  maintenanceExpired: {
    title: 'Maintenance contract expired',
    message:
      'The school server accepts no commands until the contract is renewed. Please tell your IT administrator.',
  },
  unsupportedInterface: {
    title: 'Server version not supported',
    message:
      'This app and the school server don’t match. Update the app, or tell your IT administrator.',
  },
  roomNotFound: {
    title: 'Room not found',
    message: 'This room no longer exists on the server. Choose one from the list.',
  },
  rateLimited: {
    title: 'Too many attempts',
    message: 'Wait a minute, then try again.',
  },
  untrustedCertificate: {
    title: 'Unknown certificate',
    message:
      'This phone doesn’t trust the server’s certificate, so nothing is sent. Check the fingerprint with your IT administrator.',
  },
  changedCertificate: {
    title: 'The server’s certificate has changed',
    message:
      'Nothing is sent until you accept it. Ask your IT administrator whether the new fingerprint is right.',
  },
};
