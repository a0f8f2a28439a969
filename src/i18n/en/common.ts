export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  retry: 'Retry',
  loading: 'Loading',
  today: 'Today',
  yesterday: 'Yesterday',
  scanQr: 'Scan QR',
  lastUpdated: 'Last updated {{time}}',
  serverReason: 'The server says: “{{reason}}”',
  andMore: '{{names}} and {{count}} more',
  computerCount_one: '{{count}} computer',
  computerCount_other: '{{count}} computers',
  selectedCount: '{{count}} selected',
  storageFailure: {
    title: 'Couldn’t save on this phone',
    message: 'Nothing was changed. Check the phone’s free storage and try again.',
  },
};

export const startup = {
  unreadableData: {
    title: 'Your saved data can’t be opened',
    message: 'Nothing has been deleted. Check the phone’s free storage, restart it and try again.',
  },
  newerData: {
    title: 'Please update Raumpult',
    message: 'Your data was saved by a newer version of the app. Nothing has been deleted.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your connections are safe, and the locks in the classroom are unchanged.',
    restart: 'Restart Raumpult',
  },
};
