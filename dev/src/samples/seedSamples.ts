import { MS_PER_DAY, MS_PER_HOUR } from '@rowrose/agronomy';
import {
  DISEASES,
  getLocalDate,
  normalizeInvitationCode,
  operationInputSchema,
  vineyardInputSchema,
  type LinkRole,
  type OperationInput,
  type User,
} from '@rowrose/contract';
import { queryOptionalRow, queryRow } from '@rowrose/server/db/pool.ts';
import { createInvitation, redeemInvitation } from '@rowrose/server/links/invitations.ts';
import { saveOperation } from '@rowrose/server/operations/saveOperation.ts';
import { STARTER_PRODUCTS } from '@rowrose/server/products/starterProducts.ts';
import { refreshVineyard } from '@rowrose/server/runs/runVineyard.ts';
import type { Services } from '@rowrose/server/services.ts';
import { createVineyard } from '@rowrose/server/vineyards/saveVineyard.ts';
import { randomUUID } from 'node:crypto';
import type { FakeWeather } from '../standIns/fakeWeather.ts';
import { generateWeather } from '../standIns/generatedClimate.ts';
import { createRainHours, listWeatherHours } from '../standIns/weatherHours.ts';
import { SAMPLE_ACCOUNTS, type SampleAccount } from './sampleAccounts.ts';
import { SAMPLE_VINEYARDS, type SampleVineyard } from './sampleVineyards.ts';

const DRY_PERIOD_DAYS = 14;
const MAX_DRY_RH_PCT = 84;

function upsertUser({ db }: Services, { email, role, name }: SampleAccount): Promise<User> {
  return queryRow<User>(
    db,
    `INSERT INTO users (email, role, display_name) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET role = $2, display_name = $3 RETURNING *`,
    [email, role, name],
  );
}

async function overrideWeather(
  weather: FakeWeather,
  { fields, rains }: SampleVineyard,
  nowMs: number,
): Promise<void> {
  const hourStartMs = Math.floor(nowMs / MS_PER_HOUR) * MS_PER_HOUR;
  const spanMs = DRY_PERIOD_DAYS * MS_PER_DAY;
  const generatedHours = listWeatherHours(
    generateWeather({ ...fields, startMs: hourStartMs - spanMs, endMs: hourStartMs + spanMs }),
  );
  await weather.overrideHours(fields, [
    ...generatedHours.map((hour) => ({
      ...hour,
      rain_mm: 0,
      rh_pct: Math.min(hour.rh_pct ?? 0, MAX_DRY_RH_PCT),
    })),
    ...rains.flatMap((rain) =>
      createRainHours(hourStartMs + rain.startsInHours * MS_PER_HOUR, rain.hourCount, rain.totalMm),
    ),
  ]);
}

async function seedVineyard(
  services: Services,
  owner: User,
  sample: SampleVineyard,
): Promise<void> {
  const nowMs = services.clock.getNowMs();
  const vineyardId = await createVineyard(
    services,
    owner.id,
    vineyardInputSchema.parse({ ...sample.fields, soil: 'silt_loam' }),
  );
  async function logOperation(
    daysAgo: number,
    fields: Partial<Record<keyof OperationInput, unknown>>,
  ): Promise<void> {
    const timeMs = nowMs - daysAgo * MS_PER_DAY;
    const defaults = {
      id: randomUUID(),
      vineyard_id: vineyardId,
      area_ha: sample.fields.area_ha,
      operator: owner.display_name,
      start_time: '07:00',
    };
    await saveOperation(
      services,
      owner,
      operationInputSchema.parse({
        ...defaults,
        ...fields,
        date: getLocalDate(timeMs, 'utc'),
        updated_at: new Date(timeMs).toISOString(),
      }),
    );
  }

  await logOperation(60, {
    type: 'fertilising',
    products: [{ product_id: 'generic-npk-15-15-15', dose: 150, unit: 'kg_ha' }],
  });
  await logOperation(16, { type: 'weeding', notes: 'Mowed between the rows.' });
  for (const { daysAgo, productIds } of sample.sprays) {
    const products = STARTER_PRODUCTS.filter(({ id }) => productIds.includes(id));
    const lines = products.map(({ id, max_dose, max_dose_unit }) => ({
      product_id: id,
      dose: max_dose,
      unit: max_dose_unit,
    }));
    await logOperation(daysAgo, { type: 'spray', water_l_ha: 400, products: lines });
  }
  if (sample.sprays.length > 0) {
    await services.db.query(
      "UPDATE vineyards SET created_at = created_at - interval '90 days' WHERE id = $1",
      [vineyardId],
    );
    await services.db.query(
      `INSERT INTO observations (vineyard_id, author_id, kind, date, created_at, found, disease)
       SELECT $1, $2, 'symptoms', $3, $4, false, unnest($5::text[])`,
      [vineyardId, owner.id, getLocalDate(nowMs, 'utc'), new Date(nowMs), DISEASES],
    );
  }
  await refreshVineyard(services, vineyardId);
}

async function linkAccounts(
  services: Services,
  grower: SampleAccount,
  adviser: SampleAccount & { role: LinkRole },
): Promise<void> {
  const { id: growerId } = await upsertUser(services, grower);
  const { code } = await createInvitation(services.db, growerId, {
    role: adviser.role,
    vineyard_ids: null,
  });
  await redeemInvitation(
    services,
    await upsertUser(services, adviser),
    normalizeInvitationCode(code),
  );
}

/** Adds the sample accounts, unless one of them exists. */
export async function seedSamples(services: Services, weather: FakeWeather): Promise<void> {
  const emails = Object.values(SAMPLE_ACCOUNTS).map(({ email }) => email);
  if (await queryOptionalRow(services.db, 'SELECT id FROM users WHERE email = ANY ($1)', [emails]))
    return;

  for (const sample of SAMPLE_VINEYARDS) {
    await overrideWeather(weather, sample, services.clock.getNowMs());
    await seedVineyard(services, await upsertUser(services, SAMPLE_ACCOUNTS[sample.owner]), sample);
  }
  for (const grower of [SAMPLE_ACCOUNTS.grower, SAMPLE_ACCOUNTS.neighbour]) {
    await linkAccounts(services, grower, SAMPLE_ACCOUNTS.technician);
    await linkAccounts(services, grower, SAMPLE_ACCOUNTS.manager);
  }
}
