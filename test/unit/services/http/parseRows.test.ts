import { z } from 'zod';
import { parseRows } from '../../../../src/services/http/parseResponse';

test('skips an invalid row', () => {
  expect(parseRows([1, 'two', 3], z.number())).toEqual([1, 3]);
});

test('accepts an empty list', () => {
  expect(parseRows([], z.number())).toEqual([]);
});

test('throws when every row is invalid', () => {
  expect(() => parseRows(['one', 'two'], z.number())).toThrow('All 2 rows are invalid');
});
