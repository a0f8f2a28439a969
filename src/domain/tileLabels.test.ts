import { buildComputer } from '../../test/helpers/domainFixtures';
import { createTileLabels } from './tileLabels';

function getLabels(pupilNames: string[], teacherNames: string[] = []) {
  return createTileLabels([
    ...teacherNames.map((name) => buildComputer({ name, isTeacher: true })),
    ...pupilNames.map((name) => buildComputer({ name })),
  ]).map(({ label }) => label);
}

test.each([
  ['keeps short names', ['PC 01', 'PC 02'], ['PC 01', 'PC 02']],
  ['keeps a single long name', ['library-terminal'], ['library-terminal']],
  ['keeps names without a common word', ['Aristotle', 'Archimedes'], ['Aristotle', 'Archimedes']],
  ['removes no more of a prefix than needed', ['main-lab-pc-1', 'main-lab-pc-2'], ['pc-1', 'pc-2']],
  ['removes a common domain', ['pc1.school.example', 'pc2.school.example'], ['pc1', 'pc2']],
  ['never splits a number', ['Terminal 11', 'Terminal 12'], ['11', '12']],
  ['shortens all names of a room alike', ['Platz 9', 'Platz 10'], ['9', '10']],
  ['numbers equal names', ['PC', 'PC', 'PC'], ['PC', 'PC (2)', 'PC (3)']],
  ['skips a number that is in use', ['PC', 'PC', 'PC (2)'], ['PC', 'PC (3)', 'PC (2)']],
])('createTileLabels %s', (_, names, expectedLabels) => {
  expect(getLabels(names)).toEqual(expectedLabels);
});

test('a teacher computer loses the part of the prefix that it shares', () => {
  expect(getLabels(['centre-workplace-1', 'centre-workplace-2'], ['centre-teacher'])).toEqual([
    'teacher',
    '1',
    '2',
  ]);
});
