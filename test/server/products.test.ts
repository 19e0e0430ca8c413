import { importEphy } from '@rowrose/server/products/ephy/importEphy.ts';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import iconv from 'iconv-lite';
import { beforeEach, describe, expect, it } from 'vitest';
import { startHttpServer } from '../support/loopbackServers.ts';
import { setUpTestBackend } from '../support/testBackend.ts';

// Fictitious products in the layout of the E-Phy files.
const PRODUCT_LINES = [
  'type produit;numero AMM;nom produit;seconds noms commerciaux;Substances actives;fonctions;formulations;Etat d’autorisation;',
  'PPP;0000001;ESSAI MÉLANGE;AUTRE NOM | TROISIÈME;folpel (Folpet) 400.0 g/kg | tébuconazole (Tebuconazole (ISO)) 50.0 g/kg;Fongicide;Granulé dispersable;AUTORISE;',
  'PPP;0000002;ESSAI HERBE;;glyphosate (Glyphosate) 360.0 g/L;Herbicide;Concentré soluble;AUTORISE;',
  'PPP;0000003;ESSAI BLÉ;;soufre (Sulphur) 800.0 g/kg;Fongicide;Poudre mouillable;AUTORISE;',
];
const USE_LINES = [
  'numero AMM;identifiant usage;stade cultural min (BBCH);tade cultural max (BBCH);etat usage;dose retenue;dose retenue unite;delai avant recolte jour;',
  '0000001;Vigne*Trt Part.Aer.*Mildiou(s);13;60;Autorisé;2.0;kg/ha;21;',
  '0000001;Vigne*Trt Part.Aer.*Oïdium(s);60;83;Autorisé;2.5;kg/ha;28;',
  '0000001;Vigne*Trt Part.Aer.*Black rot;;;Retrait;9.0;kg/ha;;',
  '0000002;Vigne*Désherbage*Cult. Installées;;;Autorisé;;;;',
  '0000003;Blé*Trt Part.Aer.*Oïdium(s);;;Autorisé;8.0;kg/ha;;',
];

const backend = setUpTestBackend();
let grower;

async function createArchive({
  products = PRODUCT_LINES,
  uses = USE_LINES,
  encoding = 'Windows-1252',
  edition = '2025-09-23',
} = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    lastModDate: new Date(`${edition}T12:00`),
  });
  for (const [name, lines] of Object.entries({ produits: products, produits_usages: uses })) {
    if (lines)
      await writer.add(
        `${name}_${encoding}.csv`,
        new Uint8ArrayReader(new Uint8Array(iconv.encode(lines.join('\n'), encoding))),
      );
  }
  return writer.close();
}

async function importArchive(bytes) {
  const server = await startHttpServer(() => ({ body: bytes }));
  return importEphy(backend.services.db, server.url).finally(server.close);
}

async function searchNames(query) {
  return (await grower.listItems(`/products?limit=1000&${query}`)).map(({ name }) => name);
}

beforeEach(async () => {
  grower = await backend.createUser();
  await backend.queryRows("DELETE FROM products WHERE source = 'ephy'");
  await importArchive(await createArchive());
});

describe('product search', () => {
  it.each(['q=melange', 'q=ESSAI%20%20m%C3%A9l', 'q=troisieme', 'q=0000001'])(
    'finds a product by %s',
    async (query) => {
      expect(await searchNames(query)).toEqual(['ESSAI MÉLANGE']);
    },
  );

  it.each([
    ['mobility=systemic&function=fungicide', 'Fosetyl', 'Glyphosate'],
    ['category=fertiliser', 'Urea', 'Copper'],
    ['active_substance=copper', 'Copper hydroxide', 'Sulphur'],
    ['mode_of_action=FRAC%204', 'Folpet + Metalaxyl-M', 'Folpet + Mandipropamid'],
    ['formulation=Soluble%20concentrate', 'Glyphosate', 'Urea'],
    ['concentration=360%20g/L', 'Glyphosate', 'Sulphur'],
    ['target=powdery', 'Sulphur', 'Copper'],
    ['country=IT', 'Copper', 'ESSAI MÉLANGE'],
  ])('with %s includes %s and excludes %s', async (query, includedName, excludedName) => {
    const names = await searchNames(query);
    expect([names.includes(includedName), names.includes(excludedName)]).toEqual([true, false]);
  });

  it("hides another user's products", async () => {
    await (
      await backend.createUser()
    ).post('/products', { name: 'Private mix', category: 'protection' });
    expect(await searchNames('q=private')).toEqual([]);
  });
});

describe('the E-Phy import', () => {
  it('takes label figures from the authorised vine uses only', async () => {
    expect((await grower.get('/products/fr-0000001')).body).toMatchObject({
      authorisation_number: '0000001',
      country: 'FR',
      edition: '2025-09-23',
      active_substances: ['Folpet', 'Tebuconazole'],
      concentration: '400 g/kg + 50 g/kg',
      max_dose: 2.5,
      max_dose_unit: 'kg_ha',
      harvest_interval_days: 28,
    });
  });

  it('derives protection per target from the substances that act on it', async () => {
    expect((await grower.get('/products/fr-0000001')).body.protection).toEqual([
      { target: 'downy', persistence_days: 8, rainfastness_mm: 25 },
      { target: 'powdery', persistence_days: 12, rainfastness_mm: 40 },
    ]);
  });

  it('reads blank cells as not stated', async () => {
    expect((await grower.get('/products/fr-0000002')).body).toMatchObject({
      category: 'herbicide',
      targets: ['weeds'],
      max_dose: null,
      harvest_interval_days: null,
    });
  });

  it('changes nothing for the same edition in UTF-8 without trailing semicolons', async () => {
    const trimLines = (lines) => lines.map((line) => line.slice(0, -1));
    const archive = await createArchive({
      encoding: 'utf8',
      products: trimLines(PRODUCT_LINES),
      uses: trimLines(USE_LINES),
    });
    expect(await importArchive(archive)).toEqual({
      edition: '2025-09-23',
      productCount: 2,
      changedCount: 0,
      withdrawnCount: 0,
    });
  });

  it('keeps a product that a later edition withdraws', async () => {
    const products = PRODUCT_LINES.with(1, PRODUCT_LINES[1].replace('AUTORISE', 'RETIRE'));
    await importArchive(await createArchive({ products, edition: '2026-01-13' }));
    expect(await grower.listItems('/products?q=melange')).toMatchObject([{ withdrawn: true }]);
  });

  it.each([
    ['a missing file', { uses: null }, /no file produits_usages/],
    [
      'a missing column',
      { uses: USE_LINES.with(0, USE_LINES[0].replace('etat usage', 'state')) },
      /no column "etat usage"/,
    ],
    [
      'a file cut within a line',
      { uses: USE_LINES.with(-1, '0000003;Bl') },
      /produits_usages.*line 6/,
    ],
    ['a use file cut at a line end', { uses: USE_LINES.slice(0, 2) }, /use table is incomplete/],
    [
      'a product file cut at a line end',
      { products: PRODUCT_LINES.slice(0, 2) },
      /product table is incomplete/,
    ],
    [
      'an unreadable dose',
      { uses: USE_LINES.with(1, USE_LINES[1].replace('2.0', 'two')) },
      /dose "two"/,
    ],
    ['an older edition', { edition: '2024-01-01' }, /older than/],
  ])('names %s and changes nothing', async (_, archiveOptions, expectedMessage) => {
    const productsBefore = await grower.listItems('/products?q=essai');
    await expect(
      importArchive(await createArchive({ edition: '2026-01-13', ...archiveOptions })),
    ).rejects.toThrow(expectedMessage);
    expect(await grower.listItems('/products?q=essai')).toEqual(productsBefore);
  });

  it('refuses a truncated download', async () => {
    await expect(importArchive((await createArchive()).slice(0, 400))).rejects.toThrow(
      /changed nothing: .*not a complete ZIP/,
    );
  });
});
