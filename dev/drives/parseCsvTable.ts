import Papa from 'papaparse';

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

interface CsvRow<Column extends string> {
  lineNumber: number;
  /** Throws if the cell is not a finite number. */
  getNumber: (column: Column) => number;
  /** Returns null for an empty cell, and throws for any other that is not a finite number. */
  getOptionalNumber: (column: Column) => number | null;
}

/** Parses a table of numbers whose header names all of `columns`, in any order and letter case. */
export function parseCsvTable<Column extends string>(
  text: string,
  columns: readonly Column[],
): CsvRow<Column>[] {
  const [header, ...lines] = parseCsvLines(text.replace(/\r\n?/g, '\n'));
  if (!header) throw new Error('the file is empty');
  const columnNames = header.cells.map((cell) => cell.toLowerCase());
  for (const column of columns) {
    const matchCount = columnNames.filter((name) => name === column).length;
    if (matchCount !== 1) {
      throw new Error(
        `line ${header.lineNumber}: the header must have one ${column} column, but has ${matchCount}`,
      );
    }
  }
  if (lines.length === 0) throw new Error('the file has a header but no rows');

  return lines.map(({ lineNumber, cells }) => {
    if (cells.length !== columnNames.length) {
      throw new Error(
        `line ${lineNumber}: expected ${columnNames.length} fields, but found ${cells.length}`,
      );
    }
    const getCell = (column: Column): string => cells[columnNames.indexOf(column)] ?? '';
    const getNumber = (column: Column): number => parseNumber(getCell(column), column, lineNumber);
    return {
      lineNumber,
      getNumber,
      getOptionalNumber: (column) => (getCell(column) === '' ? null : getNumber(column)),
    };
  });
}

/** Returns the trimmed cells of each line that is not blank. */
function parseCsvLines(text: string): { lineNumber: number; cells: string[] }[] {
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error) throw new Error(`line ${(error.row ?? 0) + 1}: ${error.message}`);
  return data
    .map((cells, rowIndex) => ({
      lineNumber: rowIndex + 1,
      cells: cells.map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

function parseNumber(cell: string, column: string, lineNumber: number): number {
  const numberText = cell.replace(',', '.').replace('−', '-');
  const value = Number(numberText);
  if (NUMBER_PATTERN.test(numberText) && Number.isFinite(value)) return value;
  throw new Error(`line ${lineNumber}: ${column} must be a number, but is "${cell}"`);
}
