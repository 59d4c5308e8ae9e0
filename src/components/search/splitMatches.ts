export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const WORD_PATTERN = /([\p{L}\p{M}\p{N}]+)/u;

/** Splits `text` at word boundaries, and marks the words that occur in `matchedWords`. */
export function splitMatches(text: string, matchedWords: string[]): TextSegment[] {
  const words = new Set(
    matchedWords.flatMap(word => word.split(WORD_PATTERN)).filter(part => WORD_PATTERN.test(part)),
  );
  const segments: TextSegment[] = [];
  for (const part of text.split(WORD_PATTERN).filter(Boolean)) {
    const isMatch = words.has(part);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += part;
    } else {
      segments.push({ text: part, isMatch });
    }
  }
  return segments;
}
