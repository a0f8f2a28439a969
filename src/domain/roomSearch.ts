import type { Room } from './room';

export interface BuildingGroup {
  building: string | null;
  rooms: Room[];
}

/** Indexes `rooms` once; the returned function gives those that contain every word of a query. */
export function createRoomSearch(rooms: readonly Room[]): (query: string) => Room[] {
  const entries = rooms.map((room) => ({
    room,
    searchText: [room.name, room.building ?? ''].flatMap(getSpellings).join(' '),
  }));
  return (query) => {
    const words = query.split(/\s+/).map(getSpellings);
    return entries
      .filter(({ searchText }) =>
        words.every((spellings) => spellings.some((spelling) => searchText.includes(spelling))),
      )
      .map(({ room }) => room);
  };
}

/** Keeps the order of `rooms`. */
export function groupRoomsByBuilding(rooms: readonly Room[]): BuildingGroup[] {
  const groups = new Map<string | null, BuildingGroup>();
  for (const room of rooms) {
    const group = groups.get(room.building) ?? { building: room.building, rooms: [] };
    group.rooms.push(room);
    groups.set(room.building, group);
  }
  return [...groups.values()];
}

/** Drops case, accents and separators, so that "edv1" finds "EDV-1". */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s._/,'’–-]/g, '')
    .replace(/ß/g, 'ss');
}

/** "Bücherei" is also written "Bucherei" and "Buecherei", by teachers and by servers. */
function getSpellings(text: string): string[] {
  return [text, text.normalize('NFD').replace(/\u0308/g, 'e')].map(normalizeText);
}
