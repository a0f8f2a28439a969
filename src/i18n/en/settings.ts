export const settings = {
  title: 'Settings',
  language: 'Language',
  languages: {
    system: 'System',
    de: 'Deutsch',
    en: 'English',
  },
  roomControl: 'Room control',
  server: 'Server',
  excludeTeacher: {
    title: 'Exclude teacher computer',
    message: 'Commands for the whole room leave it out.',
  },
  confirmPower: {
    title: 'Confirm power actions',
    message: 'Asks before Restart. Shut down and Log off always ask.',
  },
  savedCount: '{{count}} saved',
  version: 'Raumpult {{version}}',
};
