import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, type FileEntry } from '@zip.js/zip.js';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { DateTime } from 'luxon';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

const PRODUCT_COLUMNS = {
  productType: 'type produit',
  number: 'numero AMM',
  name: 'nom produit',
  aliases: 'seconds noms commerciaux',
  substances: 'Substances actives',
  functions: 'fonctions',
  formulation: 'formulations',
  state: 'Etat d’autorisation',
};

const USE_COLUMNS = {
  number: 'numero AMM',
  identifier: 'identifiant usage',
  state: 'etat usage',
  dose: 'dose retenue',
  doseUnit: 'dose retenue unite',
  harvestIntervalDays: 'delai avant recolte jour',
  firstBbch: 'stade cultural min (BBCH)',
  // Misspelt in the source.
  lastBbch: 'tade cultural max (BBCH)',
};

export type ProductRow = Record<keyof typeof PRODUCT_COLUMNS, string>;
export type UseRow = Record<keyof typeof USE_COLUMNS, string>;

export interface EphyArchive {
  /** The date of the product file in the archive. */
  edition: string;
  products: ProductRow[];
  uses: UseRow[];
}

const CHUNK_LENGTH = 65_536;

/** Yields to the event loop between chunks, so that an API in the same process keeps answering. */
async function* splitIntoChunks(text: string): AsyncGenerator<string> {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield text.slice(offset, offset + CHUNK_LENGTH);
    await setImmediate();
  }
}

function findTable(
  entries: FileEntry[],
  tableName: string,
): { entry: FileEntry; encoding: string } {
  const pattern = new RegExp(`(?:^|/)${tableName}_(utf8|windows-1252)\\.csv$`, 'i');
  for (const entry of entries) {
    const encoding = pattern.exec(entry.filename)?.[1];
    if (encoding) return { entry, encoding };
  }
  throw new Error(`the archive has no file ${tableName}_utf8.csv or ${tableName}_Windows-1252.csv`);
}

/** Maps each header cell to its key in `columns`, or to false for an unused column. */
function mapHeader(header: string[], columns: Record<string, string>): (string | false)[] {
  const missingName = Object.values(columns).find((name) => !header.includes(name));
  if (missingName) throw new Error(`the header has no column "${missingName}"`);
  return header.map((name) => Object.keys(columns).find((key) => columns[key] === name) ?? false);
}

async function readTable<Key extends string>(
  entries: FileEntry[],
  tableName: string,
  columns: Record<Key, string>,
): Promise<Record<Key, string>[]> {
  const { entry, encoding } = findTable(entries, tableName);
  try {
    const bytes = await entry.getData(new Uint8ArrayWriter(), { checkSignature: true });
    const parser = parse({
      delimiter: ';',
      quote: false,
      trim: true,
      skip_empty_lines: true,
      columns: (header: string[]) => mapHeader(header, columns),
    });
    const rows = Readable.from(splitIntoChunks(iconv.decode(Buffer.from(bytes), encoding))).pipe(
      parser,
    );
    return (await rows.toArray()) as Record<Key, string>[];
  } catch (error) {
    throw new Error(`${entry.filename}: ${(error as Error).message}`, { cause: error });
  }
}

export async function readArchive(zipBytes: Uint8Array): Promise<EphyArchive> {
  const allEntries = await new ZipReader(new Uint8ArrayReader(zipBytes))
    .getEntries()
    .catch((error: Error) => {
      throw new Error(`the file is not a complete ZIP archive (${error.message})`, {
        cause: error,
      });
    });
  const entries = allEntries.filter((entry) => !entry.directory);
  return {
    edition: DateTime.fromJSDate(findTable(entries, 'produits').entry.lastModDate).toFormat(
      'yyyy-MM-dd',
    ),
    products: await readTable(entries, 'produits', PRODUCT_COLUMNS),
    uses: await readTable(entries, 'produits_usages', USE_COLUMNS),
  };
}
