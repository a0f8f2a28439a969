import type { Computer } from './computer';

export interface TileLabel {
  computerId: string;
  label: string;
}

/** About what the narrowest tile shows. */
const MAX_LABEL_LENGTH = 7;
/** Splits a name into words, each with the separator before it. */
const WORD = /[\s._-]*[^\s._-]+/g;

/** Shortens long names by the words that all pupil computers share, and numbers equal names. */
export function createTileLabels(computers: readonly Computer[]): TileLabel[] {
  const pupilNames = computers.filter(({ isTeacher }) => !isTeacher).map(({ name }) => name);
  const wordLists = [...new Set(pupilNames)].map(splitWords);
  const prefix = findCommonWords(wordLists);
  const suffix = findCommonWords(wordLists.map((words) => [...words].reverse()));

  const occurrenceCounts = new Map<string, number>();
  return computers.map(({ serverComputerId, name }) => {
    const label = shortenName(name, prefix, suffix);
    const occurrenceCount = (occurrenceCounts.get(label) ?? 0) + 1;
    occurrenceCounts.set(label, occurrenceCount);
    return {
      computerId: serverComputerId,
      label: occurrenceCount > 1 ? `${label} (${occurrenceCount})` : label,
    };
  });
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

/** `suffix` is in reverse order. */
function shortenName(name: string, prefix: string[], suffix: string[]): string {
  const words = splitWords(name);
  const joinWords = (): string => words.join('').replace(/^[\s._-]+/, '');
  const isTooLong = (): boolean => words.length > 1 && joinWords().length > MAX_LABEL_LENGTH;
  const wordCount = words.length;

  for (const word of suffix) {
    if (!isTooLong() || words.at(-1) !== word) break;
    words.pop();
  }
  for (const word of prefix) {
    if (!isTooLong() || words[0] !== word) break;
    words.shift();
  }
  return words.length === wordCount ? name : joinWords();
}
