import { createFax } from '../../dev/testing/sampleResponses';
import { findReplyProblem } from './findReplyProblem';

const createFaxes = length => Array.from({ length }, () => createFax());

test('50 faxes can be replied to', () => {
  expect(findReplyProblem(createFaxes(50))).toBeUndefined();
});

test('51 faxes are refused with the limit', () => {
  expect(findReplyProblem(createFaxes(51))).toMatch(/up to 50 faxes/);
});
