import fc from 'fast-check';
import { createSignature, MAX_POINT_COUNT, MAX_STROKE_COUNT, signatureSchema } from './signature';

const DIAGONAL = [
  { x: 50, y: 100 },
  { x: 250, y: 150 },
];

test('a signature is cropped to its ink', () => {
  const actual = createSignature([DIAGONAL]);

  expect(actual.aspectRatio).toBe(4);
  expect(actual.strokes[0].slice(0, 2)).toEqual([0, 0]);
  expect(actual.strokes[0].slice(-2)).toEqual([1, 1]);
});

test('a horizontal line has a finite aspect ratio', () => {
  const line = DIAGONAL.map(({ x }) => ({ x, y: 100 }));

  expect(createSignature([line]).aspectRatio).toBeLessThan(10);
});

test('a lone dot is not a signature', () => {
  expect(createSignature([[{ x: 10, y: 10 }]])).toBeUndefined();
});

test('any drawing is within the limits of the API', () => {
  const coordinate = fc.integer({ min: 0, max: 450 });
  const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(stroke, { maxLength: 300, size: 'max' }), strokes => {
      const actual = signatureSchema.parse(createSignature([DIAGONAL, ...strokes]));

      expect(actual.strokes.length).toBeLessThanOrEqual(MAX_STROKE_COUNT);
      expect(actual.strokes.flat().length).toBeLessThanOrEqual(2 * MAX_POINT_COUNT);
    }),
    { seed: 1, numRuns: 15 },
  );
});
