import { Readable } from 'node:stream';
import * as fc from 'fast-check';
import { parseCsv } from '../../../scripts/gtfs/parseCsv';

async function parseInChunks(text: string, chunkLength: number) {
  const bytes = Buffer.from(text);
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunkLength)
    chunks.push(bytes.subarray(offset, offset + chunkLength));
  const rows = [];
  for await (const block of parseCsv(Readable.from(chunks))) rows.push(...block);
  return rows;
}

test('returns quoted values unchanged wherever the chunks end', async () => {
  const value = fc.string({ unit: fc.constantFrom('a', 'ü', ',', '"', ' ') });
  const rows = fc.array(fc.tuple(value, value, value));
  await fc.assert(
    fc.asyncProperty(
      rows,
      fc.constantFrom('\n', '\r\n'),
      fc.integer({ min: 1, max: 40 }),
      async (expectedRows, lineEnd, chunkLength) => {
        const lines = expectedRows.map((row) => row.map((text) => `"${text.replaceAll('"', '""')}"`).join(','));
        const text = ['\uFEFFa,b,c', ...lines].join(lineEnd) + lineEnd;
        expect(await parseInChunks(text, chunkLength)).toEqual([['a', 'b', 'c'], ...expectedRows]);
      },
    ),
    { seed: 1 },
  );
});

test('returns one row for each line of any text', async () => {
  const line = fc.string({ unit: fc.constantFrom('a', ',', '"', ' ') });
  await fc.assert(
    fc.asyncProperty(fc.array(line), async (lines) => {
      expect(await parseInChunks(`${['a,b,c', ...lines].join('\n')}\n`, 64)).toHaveLength(lines.length + 1);
    }),
    { seed: 1 },
  );
});
