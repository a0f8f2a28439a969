export const scanner = {
  title: 'Scan room code',
  hint: 'Point the camera at the QR code on the classroom door.',
  opening: 'Opening the room…',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  chooseManually: 'Choose manually',
  openSettings: 'Open settings',
  camera: {
    undetermined: {
      title: 'Scan with the camera',
      message: 'Raumpult uses the camera only to read room codes. No picture is saved.',
    },
    denied: {
      title: 'Camera access is off',
      message:
        'Raumpult needs the camera to read room codes. Allow it in the phone’s settings, or choose the room from the list.',
    },
    failed: {
      title: 'The camera didn’t start',
      message:
        'Close other apps that use the camera and try again, or choose the room from the list.',
    },
  },
  notRoomCode: {
    title: 'Not a room code',
    message: 'Scan a QR code that was created with Raumpult.',
  },
  newerVersion: {
    title: 'Please update Raumpult',
    message: 'This code comes from a newer version of the app.',
  },
  unknownServer: {
    title: 'Add this server?',
    caution:
      'Anyone can replace a code on a door. Enter your password only if this is your school’s server.',
  },
  chooseConnection: {
    title: 'Which connection?',
    message: 'You have several sign-ins for this server.',
  },
};

export const roomCode = {
  title: 'Room code',
  imageLabel: 'QR code for {{name}}',
  hint: 'Post it at the door. The code contains no password.',
  signTitle: 'Door sign {{name}}',
  mailBody:
    'Attached is the QR code for “{{name}}”. Scan it with the Raumpult app to open the room. It contains no password.',
  idTooLong: {
    title: 'No code can be created',
    message:
      'The room’s ID on the server is too long for a QR code. Please tell your IT administrator.',
  },
};

export const doorSigns = {
  title: 'Door signs',
  previewLabel: 'Preview of the door sign for {{name}}',
  roomCount_one: '{{count}} room',
  roomCount_other: '{{count}} rooms',
  progress: 'Page {{builtPageCount}} of {{pageCount}}…',
  hint: 'One PDF with an A4 page for each room.\nPrint it single-sided.',
  instruction: 'Teachers: scan this code with the Raumpult app to open the room.',
  omitted_one: '{{count}} room gets no sign: its ID is too long for a QR code.',
  omitted_other: '{{count}} rooms get no sign: their IDs are too long for a QR code.',
};

export const exporting = {
  mail: 'Send by e-mail',
  share: 'Share',
  print: 'Print',
  shareInstead: 'Share instead',
  problems: {
    noMailAccount: {
      title: 'No e-mail account',
      message: 'Set one up on this phone, or share the code through another app.',
    },
    mail: {
      title: 'The e-mail couldn’t be created',
      message: 'Try again, or use Share.',
    },
    share: {
      title: 'Sharing didn’t work',
      message: 'Check the phone’s free storage and try again.',
    },
    print: {
      title: 'Printing didn’t work',
      message: 'Try again, or use Share to print from another device.',
    },
  },
};
