import type * as en from '../en/rooms';

export const rooms: typeof en.rooms = {
  title: 'Räume',
  search: 'Räume suchen',
  clearSearch: 'Suche leeren',
  lastOpened: 'Zuletzt geöffnet',
  noBuilding: 'Weitere Räume',
  doorSigns: 'Türschilder',
  empty: {
    title: 'Keine Räume',
    message:
      'Der Server führt für dieses Konto keine Räume. Bitten Sie Ihre IT-Betreuung um Zugriff.',
  },
  noMatch: {
    title: 'Kein passender Raum',
    message: 'Suchen Sie nach einem Teil des Raum- oder Gebäudenamens.',
  },
};
