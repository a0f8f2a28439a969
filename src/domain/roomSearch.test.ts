import { createRoomSearch, groupRoomsByBuilding } from './roomSearch';

function createRoom(name: string, building: string | null = null) {
  return { serverRoomId: name, name, building, computerCount: 1 };
}

test.each([
  ['', 'Library', null],
  ['  ', 'Library', null],
  ['LIB', 'Library', null],
  ['bucherei', 'Bücherei', null],
  ['buecherei', 'Bücherei', null],
  ['bücherei', 'Buecherei', null],
  ['bu\u0308cherei', 'Bücherei', null],
  ['cafe', 'Café', null],
  ['grosser', 'Großer Saal', null],
  ['edv1', 'EDV-1', null],
  ['edv 1', 'EDV1', null],
  ['104', 'R 1.04', null],
  ['(og)', 'Lab (OG)', null],
  ['süd', 'Lab', 'Südflügel'],
  ['main lab', 'Lab', 'Main building'],
])('%j finds %j in building %j', (query, name, building) => {
  const room = createRoom(name, building);

  expect(createRoomSearch([room])(query)).toEqual([room]);
});

test.each([
  ['gym', 'Library', null],
  ['lab west', 'Lab', 'Main building'],
  ['null', 'Lab', null],
  ['l*', 'Lab', null],
  ['12', 'Lab 1', '2nd floor'],
])('%j does not find %j in building %j', (query, name, building) => {
  expect(createRoomSearch([createRoom(name, building)])(query)).toEqual([]);
});

test('grouping keeps the order of buildings and rooms', () => {
  const rooms = [createRoom('B', 'West'), createRoom('C'), createRoom('A', 'West')];

  expect(groupRoomsByBuilding(rooms)).toEqual([
    { building: 'West', rooms: [rooms[0], rooms[2]] },
    { building: null, rooms: [rooms[1]] },
  ]);
});
