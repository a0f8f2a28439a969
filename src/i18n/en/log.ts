export const log = {
  title: 'Activity',
  clear: 'Clear',
  roomScope: 'Room ({{count}})',
  failedNames: 'Failed: {{names}}',
  results: {
    ok: 'Done',
    partial: 'Partial',
    failed: 'Failed',
  },
  empty: {
    title: 'No activity yet',
    message: 'The last 200 commands that you send from this phone appear here.',
  },
  confirmClear: {
    title: 'Clear the activity log?',
    message: 'All entries are removed from this phone. The locks in the rooms stay as they are.',
    confirm: 'Clear log',
  },
};
