import type { Archive } from './openArchive';
import { parseCsv } from './parseCsv';

interface Table {
  fileName: string;
  columns: string[];
  /** Their values follow those of `columns`, and are empty when the column is absent. */
  optionalColumns?: string[];
}

/** An error at a known row. The header is row 1. */
export class RowError extends Error {
  constructor(fileName: string, rowNumber: number, cause: unknown) {
    super(`${fileName} row ${rowNumber}`, { cause });
  }
}

function getColumnIndices(header: string[], { columns, optionalColumns = [] }: Table): number[] {
  const names = header.map((name) => name.trim());
  const missingColumn = columns.find((column) => !names.includes(column));
  if (missingColumn) throw new Error(`column ${missingColumn} is missing from the header "${names}"`);
  return [...columns, ...optionalColumns].map((column) => names.indexOf(column));
}

/** Calls `onRow` with the values of the requested columns. An error that it throws gets the file name and row number. */
export async function readTable(
  archive: Archive,
  table: Table,
  onRow: (values: string[], rowNumber: number) => void,
): Promise<void> {
  let columnIndices: number[] | undefined;
  let rowNumber = 0;

  function readRow(row: string[] | null): void {
    if (row === null) throw new Error('the row has fewer values than the header, or an unclosed quote');
    if (row.every((value) => value === '')) return;
    if (columnIndices) {
      const values = columnIndices.map((columnIndex) => (columnIndex === -1 ? '' : row[columnIndex]));
      onRow(values, rowNumber);
    } else {
      columnIndices = getColumnIndices(row, table);
    }
  }

  for await (const rows of parseCsv(archive.readFile(table.fileName))) {
    try {
      for (const row of rows) {
        rowNumber++;
        readRow(row);
      }
    } catch (cause) {
      throw cause instanceof RowError ? cause : new RowError(table.fileName, rowNumber, cause);
    }
  }
  if (!columnIndices) throw new RowError(table.fileName, 1, new Error('the header is missing'));
}
