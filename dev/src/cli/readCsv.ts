import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A measurement with a decimal point or comma. A blank cell is unknown, and gives NaN. */
export function createMeasurementSchema(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .regex(/^([+-]?\d*[.,]?\d+(e[+-]?\d+)?)?$/i, 'expected a number or a blank cell')
    .transform((text) => (text === '' ? NaN : Number(text.replace(',', '.'))))
    .refine((value) => !(value < min || value > max), `expected a value from ${min} to ${max}`);
}

/** Reads a CSV file with a header row, and validates each record with `rowSchema`. */
export function readCsv<Schema extends z.ZodType>(
  path: string,
  rowSchema: Schema,
): z.output<Schema>[] {
  const text = readFileSync(path, 'utf8');
  const records = parse<{ record: Record<string, string>; info: { lines: number } }>(text, {
    bom: true,
    columns: (header: string[]) => header.map((name) => name.toLowerCase()),
    delimiter: /[,;\t]/.exec(text)?.[0],
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  if (records.length === 0) throw new Error(`${path} has no data rows.`);
  return records.map(({ record, info }) => {
    const result = rowSchema.safeParse(record);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    const column = String(issue.path[0]);
    if (!(column in record)) throw new Error(`${path}: the header row has no column "${column}".`);
    throw new Error(
      `${path}, line ${info.lines}: ${column} is "${record[column]}": ${issue.message}`,
    );
  });
}
