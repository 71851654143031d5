/** A shorter word is one edit away from too many others. */
const MIN_TYPO_WORD_LENGTH = 4;

/**
 * Returns a regular expression source for the start of a normalized word that differs from `word`
 * by at most one substitution, deletion, insertion or transposition.
 */
export function createTypoSource(word: string): string {
  if (word.length < MIN_TYPO_WORD_LENGTH) {
    return ` ${word}`;
  }
  const edits = [...word].flatMap((letter, index) => {
    const before = word.slice(0, index);
    const after = word.slice(index + 1);
    return [
      `${before}[^ ]?${after}`,
      `${before}[^ ]${letter}${after}`,
      `${before}${after.charAt(0)}${letter}${after.slice(1)}`,
    ];
  });
  return ` (?:${edits.join('|')})`;
}

/** Returns fragments of `word`, at least one of which is left intact by any one typo. */
export function getTypoFragments(word: string): string[] {
  if (word.length < MIN_TYPO_WORD_LENGTH) {
    return [` ${word}`];
  }
  const middleIndex = Math.floor(word.length / 2) - 1;
  return [` ${word.slice(0, middleIndex)}`, word.slice(middleIndex + 1)];
}
