import { de } from './de';
import { en } from './en';

/** Every text with its dotted key. */
function listTexts(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listTexts(value, `${prefix}${name}.`),
  );
}

function listKeys(resource: object) {
  return listTexts(resource)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    listTexts(resource).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

function listPluralKeys(resource: object, suffix: string) {
  return listKeys(resource)
    .filter((key) => key.endsWith(suffix))
    .map((key) => key.slice(0, -suffix.length));
}

test('German and English have the same keys', () => {
  expect(listKeys(de)).toEqual(listKeys(en));
});

test('German and English have the same placeholders', () => {
  expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en));
});

describe.each([
  ['English', en],
  ['German', de],
])('%s', (_language, resource) => {
  test('has no empty text', () => {
    expect(listTexts(resource).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has both forms of every plural', () => {
    expect(listPluralKeys(resource, '_one')).toEqual(listPluralKeys(resource, '_other'));
  });

  test('gives every error a title of its own', () => {
    const titles = Object.values(resource.errors).map(({ title }) => title);

    expect([...new Set(titles)]).toEqual(titles);
  });
});
