import { inferSchema, initParser, type Parser } from 'udsv';

const LINE_FEED = 0x0a;
const BYTE_ORDER_MARK = /^\uFEFF/;

/** Null stands for a line that is not a complete row. */
type CsvRows = (string[] | null)[];

/** udsv corrupts a row when its input ends between CR and LF, so it only receives whole lines. */
async function* readLineBlocks(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  let remainder: Buffer = Buffer.alloc(0);
  for await (const chunk of chunks) {
    const bytes = Buffer.concat([remainder, chunk]);
    const blockLength = bytes.lastIndexOf(LINE_FEED) + 1;
    remainder = bytes.subarray(blockLength);
    if (blockLength > 0) yield bytes.toString('utf8', 0, blockLength);
  }
  if (remainder.length > 0) yield `${remainder.toString('utf8')}\n`;
}

function createParser(headerLine: string, lineEnd: string): Parser {
  return initParser(inferSchema(headerLine + lineEnd, { header: () => [], col: ',', encl: '"', row: lineEnd }));
}

function countLines(block: string): number {
  let lineCount = 0;
  for (let index = block.indexOf('\n'); index !== -1; index = block.indexOf('\n', index + 1)) lineCount++;
  return lineCount;
}

function createBlockParser(headerLine: string): (block: string) => CsvRows {
  const lfParser = createParser(headerLine, '\n');
  const crlfParser = createParser(headerLine, '\r\n');
  return (block) => {
    const rows = (block.includes('\r') ? crlfParser : lfParser).stringArrs<string[]>(block);
    if (rows.length === countLines(block)) return rows;
    // udsv joins a short row with the next line. Blank lines and mixed line ends also lead here.
    const lines = block.split(/\r?\n/).slice(0, -1);
    return lines.map((line) => (line.trim() === '' ? [] : (lfParser.stringArrs<string[]>(`${line}\n`)[0] ?? null)));
  };
}

/** Yields one row for each line, the header included; a blank line gives `[]`. GTFS forbids line breaks in values. */
export async function* parseCsv(chunks: AsyncIterable<Buffer>): AsyncGenerator<CsvRows> {
  let parseBlock: ((block: string) => CsvRows) | undefined;
  for await (const block of readLineBlocks(chunks)) {
    const text = block.replace(BYTE_ORDER_MARK, '');
    const headerLine = parseBlock ? '' : text.trimStart().split(/\r?\n/, 1)[0];
    if (headerLine) parseBlock = createBlockParser(headerLine);
    if (parseBlock) yield parseBlock(text);
  }
}
