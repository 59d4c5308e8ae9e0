import fc from 'fast-check';
import { splitMatches } from './splitMatches';

test('marks a whole word, and not the same letters inside another', () => {
  const actual = splitMatches('Zoë and Zoëtrope', ['Zoë']);

  expect(actual).toEqual([
    { text: 'Zoë', isMatch: true },
    { text: ' and Zoëtrope', isMatch: false },
  ]);
});

test('the segments join to the text, whatever the words', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.array(fc.string()), (text, words) => {
      const actual = splitMatches(text, [...words, ...text.split(' ')])
        .map(segment => segment.text)
        .join('');
      expect(actual).toBe(text);
    }),
    { seed: 1 },
  );
});
