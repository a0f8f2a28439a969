import type * as en from '../en/actions';

export const locks: typeof en.locks = {
  internet: {
    name: 'Internet',
    on: {
      state: 'Gesperrt',
      command: 'Internet sperren',
      done: 'Internet gesperrt',
    },
    off: {
      state: 'Frei',
      command: 'Internet freigeben',
      done: 'Internet freigegeben',
    },
  },
  webFilter: {
    name: 'Webfilter',
    on: {
      state: 'Aktiv',
      command: 'Webfilter einschalten',
      done: 'Webfilter aktiv',
    },
    off: {
      state: 'Aus',
      command: 'Webfilter ausschalten',
      done: 'Webfilter aus',
    },
  },
  intranet: {
    name: 'Intranet',
    on: {
      state: 'Gesperrt',
      command: 'Intranet sperren',
      done: 'Intranet gesperrt',
    },
    off: {
      state: 'Frei',
      command: 'Intranet freigeben',
      done: 'Intranet freigegeben',
    },
  },
  printer: {
    name: 'Drucken',
    on: {
      state: 'Gesperrt',
      command: 'Drucken sperren',
      done: 'Drucken gesperrt',
    },
    off: {
      state: 'Frei',
      command: 'Drucken freigeben',
      done: 'Drucken freigegeben',
    },
  },
  screen: {
    name: 'Bildschirm',
    on: {
      state: 'Gesperrt',
      command: 'Bildschirme sperren',
      done: 'Bildschirm gesperrt',
    },
    off: {
      state: 'Frei',
      command: 'Bildschirme freigeben',
      done: 'Bildschirm freigegeben',
    },
  },
  input: {
    name: 'Eingabe',
    on: {
      state: 'Gesperrt',
      command: 'Eingabe sperren',
      done: 'Eingabe gesperrt',
    },
    off: {
      state: 'Frei',
      command: 'Eingabe freigeben',
      done: 'Eingabe freigegeben',
    },
  },
  usb: {
    name: 'USB',
    on: {
      state: 'Gesperrt',
      command: 'USB sperren',
      done: 'USB gesperrt',
    },
    off: {
      state: 'Frei',
      command: 'USB freigeben',
      done: 'USB freigegeben',
    },
  },
  mixed: 'Gemischt',
  unknown: 'Unbekannt',
};

export const power: typeof en.power = {
  title: 'Ein/Aus',
  wake: {
    command: 'Einschalten',
    done: 'Eingeschaltet',
    progress: 'Startet',
  },
  logoff: {
    command: 'Abmelden',
    done: 'Abgemeldet',
    progress: 'Meldet ab',
  },
  restart: {
    command: 'Neu starten',
    done: 'Neu gestartet',
    progress: 'Startet neu',
  },
  shutdown: {
    command: 'Herunterfahren',
    done: 'Heruntergefahren',
    progress: 'Fährt herunter',
  },
  skipped: '{{count}}\u00a0übersprungen: keine MAC-Adresse',
  alreadyOn: '{{count}}\u00a0bereits an',
};

export const batches: typeof en.batches = {
  attention: {
    command: 'Aufmerksamkeit',
    done: 'Aufmerksamkeit ist aktiv',
  },
  exam: {
    command: 'Klassenarbeit',
    done: 'Klassenarbeit ist aktiv',
  },
  releaseAll: {
    command: 'Alles freigeben',
    done: 'Sperren aufgehoben',
  },
  undo: {
    command: 'Rückgängig',
    done: 'Rückgängig gemacht',
  },
  relock: {
    command: 'Erneut sperren',
    done: 'Erneut gesperrt',
  },
  endLesson: {
    command: 'Stunde beenden',
    done: 'Stunde beendet',
  },
};
