/** A shorter word is one edit away from too many others. */
const MIN_TYPO_WORD_LENGTH = 4;

/** Returns a pattern for each substitution, deletion, insertion and transposition in `word`. */
function getEditPatterns(word: string): string[] {
  return [...word].flatMap((letter, index) => {
    const before = word.slice(0, index);
    const after = word.slice(index + 1);
    return [
      `${before}[^ ]?${after}`,
      `${before}[^ ]${letter}${after}`,
      `${before}${after.charAt(0)}${letter}${after.slice(1)}`,
    ];
  });
}

/**
 * Returns a test for whether normalized text has a word that starts with `word`, allowing one
 * typo. With `isWholeWord`, the text's word must also end there.
 */
export function createTypoMatcher(
  word: string,
  { isWholeWord }: { isWholeWord: boolean },
): (text: string) => boolean {
  if (word.length < MIN_TYPO_WORD_LENGTH) {
    return text => text.includes(` ${word}`);
  }
  const pattern = new RegExp(
    ` (?:${getEditPatterns(word).join('|')})${isWholeWord ? ' ' : ''}`,
  );
  // One edit leaves the letters before or after the middle one intact. Testing for them first
  // spares most texts the slower regular expression.
  const middleIndex = Math.floor((word.length - 1) / 2);
  const head = ` ${word.slice(0, middleIndex)}`;
  const tail = word.slice(middleIndex + 1);
  return text =>
    (text.includes(head) || text.includes(tail)) && pattern.test(text);
}
