import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 4_000;
const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 1_000;

// With the `u` flag, this range matches unpaired surrogates only.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

export const uuidSchema = z.guid('This is not a valid id.').toLowerCase();

/** A calendar date, `YYYY-MM-DD`, in the vineyard's time zone. */
export const dateSchema = z.iso
  .date('Enter a valid date.')
  .refine(isSupportedYear, 'Check the year.');

/** An instant in ISO 8601 with a UTC offset. */
export const timestampSchema = z.iso.datetime({
  offset: true,
  error: 'Enter a valid time with its UTC offset.',
});

/** A timestamp from a client, within the range that PostgreSQL and the API can represent. */
export const clientTimestampSchema = timestampSchema.refine(isSupportedYear, 'Check the year.');

export const idParamsSchema = z.object({ id: uuidSchema });

/** Trimmed user text. PostgreSQL can store neither NUL nor an unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      (text) => !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text),
      'This text holds a character that cannot be saved.',
    );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');

/** `next` is the `cursor` parameter of the following page, or null on the last page. */
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), next: z.string().nullable() });
}

export const pageQuerySchema = z.object({
  cursor: createTextSchema(1_000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
