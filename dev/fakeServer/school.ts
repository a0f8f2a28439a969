import { createHash } from 'node:crypto';

import { applyComputerUpdate, type ComputerUpdate, type FakeComputer } from './computer';

export interface FakeRoom {
  id: string;
  name: string;
  building?: string;
  computers: FakeComputer[];
}

/** `id` defaults to `name`. */
type RoomIdentity = Pick<FakeRoom, 'name' | 'building'> & { id?: string };

function formatNumber(number: number): string {
  return String(number).padStart(2, '0');
}

/** Derives a stable, locally administered MAC address from `computerId`. */
function createMacAddress(computerId: string): string {
  const bytes = [0x02, ...createHash('sha256').update(computerId).digest().subarray(0, 5)];
  return bytes.map((byte) => byte.toString(16).padStart(2, '0')).join(':');
}

/** Defaults: `id` equal to `name`, online, with a MAC address, no user and all locks off. */
export function createComputer(fields: ComputerUpdate & { name: string }): FakeComputer {
  const defaults: FakeComputer = {
    id: fields.name,
    name: fields.name,
    mac: createMacAddress(fields.id ?? fields.name),
    isTeacher: false,
    online: true,
    loggedInUser: null,
    locks: {
      internet: 'off',
      webFilter: 'off',
      intranet: 'off',
      printer: 'off',
      screen: 'off',
      input: 'off',
      usb: 'off',
    },
  };
  return applyComputerUpdate(defaults, fields);
}

export function createRoom(room: RoomIdentity & { computers: FakeComputer[] }): FakeRoom {
  return { ...room, id: room.id ?? room.name };
}

function createTeacherComputer(name = 'Teacher'): FakeComputer {
  return createComputer({ name, isTeacher: true, loggedInUser: 'teacher' });
}

/** Creates "PC 01", "PC 02", … with the users "pupil.01", "pupil.02", … */
function createPupilComputers(
  count: number,
  getOverrides: (number: number) => ComputerUpdate = () => ({}),
): FakeComputer[] {
  return Array.from({ length: count }, (_, index) => {
    const number = index + 1;
    return createComputer({
      name: `PC ${formatNumber(number)}`,
      loggedInUser: `pupil.${formatNumber(number)}`,
      ...getOverrides(number),
    });
  });
}

/** Creates a room with "Teacher" and `pupilCount` computers from "PC 01", each with a user. */
export function createNumberedRoom({
  pupilCount,
  ...identity
}: RoomIdentity & { pupilCount: number }): FakeRoom {
  const computers = [createTeacherComputer(), ...createPupilComputers(pupilCount)];
  return createRoom({ ...identity, computers });
}

const ROOMS_PER_BUILDING = 25;

/** Creates "Room 1", "Room 2", … `computerCount` is per room and includes the teacher computer. */
export function generateSchool(size: { roomCount: number; computerCount: number }): FakeRoom[] {
  const computers = [createTeacherComputer(), ...createPupilComputers(size.computerCount - 1)];
  return Array.from({ length: size.roomCount }, (_, index) =>
    createRoom({
      name: `Room ${index + 1}`,
      building: `Building ${Math.floor(index / ROOMS_PER_BUILDING) + 1}`,
      computers: computers.slice(0, size.computerCount),
    }),
  );
}

const LAB_104_OVERRIDES: Record<number, ComputerUpdate> = {
  7: { loggedInUser: null },
  10: { online: false },
  15: { online: false, mac: null },
};

export const SEED_SCHOOL: FakeRoom[] = [
  createRoom({
    id: 'lab-104',
    name: 'Computer Lab 104',
    building: 'Main building',
    computers: [
      createTeacherComputer(),
      ...createPupilComputers(20, (number) => ({
        locks: { webFilter: 'on' },
        ...LAB_104_OVERRIDES[number],
      })),
    ],
  }),
  createNumberedRoom({
    id: 'lab-105',
    name: 'Computer Lab 105',
    building: 'Main building',
    pupilCount: 30,
  }),
  createRoom({
    id: 'library',
    name: 'Library',
    building: 'Main building',
    computers: createPupilComputers(8, (number) => (number > 3 ? { loggedInUser: null } : {})),
  }),
  createNumberedRoom({
    id: 'cn=Physics 2,ou=rooms,dc=school,dc=example',
    name: 'Physics 2',
    building: 'Science wing',
    pupilCount: 15,
  }),
  createRoom({
    id: 'science/robotics',
    name: 'Robotics',
    building: 'Science wing',
    computers: [
      createTeacherComputer(),
      createTeacherComputer('Whiteboard'),
      ...createPupilComputers(10, (number) => ({
        id: `cn=robotics/${number},ou=computers`,
        name: `PC${number}`,
      })),
    ],
  }),
  createRoom({
    id: 'übungsraum',
    name: 'Übungsraum Französisch',
    building: 'Südflügel',
    computers: createPupilComputers(12, (number) => ({
      name: `Hörplatz ${number}`,
      loggedInUser: `schüler.${formatNumber(number)}`,
    })),
  }),
  createRoom({
    id: 'media-centre',
    name: 'Multimedia- und Selbstlernzentrum der gymnasialen Oberstufe (2. Obergeschoss)',
    building: 'Südflügel',
    computers: [
      createTeacherComputer('selbstlernzentrum-og2-lehrkraft'),
      ...createPupilComputers(59, (number) => ({
        name: `selbstlernzentrum-og2-arbeitsplatz-${formatNumber(number)}`,
        loggedInUser: `oberstufe.kursteilnehmer.${formatNumber(number)}`,
      })),
    ],
  }),
  createRoom({ id: 'workshop', name: 'Workshop', building: 'Südflügel', computers: [] }),
  createRoom({
    id: 'laptop-cart',
    name: 'Laptop cart',
    computers: createPupilComputers(16, (number) => ({
      name: `Laptop ${number}`,
      online: false,
    })),
  }),
];
