import type { Computer } from './computer';

export interface TileLabel {
  computerId: string;
  label: string;
}

/** About what the narrowest tile shows. */
const MAX_LABEL_LENGTH = 7;
/** Splits a name into words, each with the separator before it. */
const WORD = /[\s._-]*[^\s._-]+/g;

/** The words to remove from each end of a name, outermost first. */
interface Affixes {
  prefix: string[];
  suffix: string[];
}

/** Shortens long names by the words that all pupil computers share, and numbers equal names. */
export function createTileLabels(computers: readonly Computer[]): TileLabel[] {
  const pupilNames = computers.filter(({ isTeacher }) => !isTeacher).map(({ name }) => name);
  const affixes = findRemovableAffixes([...new Set(pupilNames)]);
  const labels = numberDuplicates(computers.map(({ name }) => shortenName(name, affixes)));
  return computers.map(({ serverComputerId, name }, index) => ({
    computerId: serverComputerId,
    label: labels[index] ?? name,
  }));
}

/** Appends " (2)", " (3)", … to the repetitions of a text, skipping numbers that are in use. */
export function numberDuplicates(texts: readonly string[]): string[] {
  const originalTexts = new Set(texts);
  const lastNumbers = new Map<string, number>();
  return texts.map((text) => {
    let number = (lastNumbers.get(text) ?? 0) + 1;
    while (number > 1 && originalTexts.has(`${text} (${number})`)) number++;
    lastNumbers.set(text, number);
    return number > 1 ? `${text} (${number})` : text;
  });
}

/** As few words as the longest name needs. All names lose the same ones, so the labels match. */
function findRemovableAffixes(names: string[]): Affixes {
  const wordLists = names.map(splitWords);
  const affixes: Affixes = { prefix: [], suffix: [] };
  const isTooLong = (name: string): boolean => shortenName(name, affixes).length > MAX_LABEL_LENGTH;

  for (const word of findCommonWords(wordLists.map((words) => [...words].reverse()))) {
    if (names.some(isTooLong)) affixes.suffix.push(word);
  }
  for (const word of findCommonWords(wordLists)) {
    if (names.some(isTooLong)) affixes.prefix.push(word);
  }
  return affixes;
}

function splitWords(name: string): string[] {
  return name.match(WORD) ?? [];
}

function findCommonWords([firstWords = [], ...otherLists]: string[][]): string[] {
  const wordCount = firstWords.findIndex((word, index) =>
    otherLists.some((words) => words[index] !== word),
  );
  return firstWords.slice(0, Math.max(wordCount, 0));
}

function shortenName(name: string, { prefix, suffix }: Affixes): string {
  const words = splitWords(name);
  const wordCount = words.length;
  for (const word of suffix) {
    if (words.length === 1 || words.at(-1) !== word) break;
    words.pop();
  }
  for (const word of prefix) {
    if (words.length === 1 || words[0] !== word) break;
    words.shift();
  }
  return words.length === wordCount ? name : words.join('').replace(/^[\s._-]+/, '');
}
