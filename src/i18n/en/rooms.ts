export const rooms = {
  title: 'Rooms',
  search: 'Search rooms',
  clearSearch: 'Clear search',
  lastOpened: 'Last opened',
  noBuilding: 'Other rooms',
  doorSigns: 'Door signs',
  empty: {
    title: 'No rooms',
    message: 'The server lists no rooms for this account. Ask your IT administrator for access.',
  },
  noMatch: {
    title: 'No room matches',
    message: 'Try a part of the room’s or the building’s name.',
  },
};
