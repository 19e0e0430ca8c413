import type { VineyardInput } from '@rowrose/contract';
import type { SAMPLE_ACCOUNTS } from './sampleAccounts.ts';

/** Inputs only: every stage, risk and verdict comes from the real models. */
export interface SampleVineyard {
  owner: keyof typeof SAMPLE_ACCOUNTS;
  fields: Omit<VineyardInput, 'soil'>;
  /** The only rain within `DRY_PERIOD_DAYS` of the start. Negative offsets are in the past. */
  rains: { startsInHours: number; hourCount: number; totalMm: number }[];
  sprays: { daysAgo: number; productIds: string[] }[];
}

const CONTACT_MIX = ['generic-copper', 'generic-sulphur'];
const LASTING_MIX = ['generic-copper', 'generic-difenoconazole'];
const SYSTEMIC_MIX = ['generic-folpet-fosetyl', 'generic-trifloxystrobin'];

export const SAMPLE_VINEYARDS: SampleVineyard[] = [
  {
    // The copper expires before tomorrow's storm.
    owner: 'grower',
    fields: {
      name: 'River Terrace',
      variety_id: 'merlot',
      area_ha: 3.2,
      lat: 44.7012,
      lon: 8.0354,
      planting_year: 2009,
      training: 'Guyot',
    },
    rains: [
      { startsInHours: -116, hourCount: 4, totalMm: 6 },
      { startsInHours: 31, hourCount: 11, totalMm: 18 },
      { startsInHours: 130, hourCount: 3, totalMm: 3 },
    ],
    sprays: [
      { daysAgo: 28, productIds: CONTACT_MIX },
      { daysAgo: 19, productIds: SYSTEMIC_MIX },
      { daysAgo: 7, productIds: LASTING_MIX },
    ],
  },
  {
    // Sprayed a day too late.
    owner: 'grower',
    fields: {
      name: 'Old Mill',
      variety_id: 'chardonnay',
      area_ha: 1.8,
      lat: 44.6148,
      lon: 7.9421,
      planting_year: 1998,
      training: 'Spur-pruned cordon',
    },
    rains: [{ startsInHours: -108, hourCount: 12, totalMm: 16 }],
    sprays: [
      { daysAgo: 25, productIds: SYSTEMIC_MIX },
      { daysAgo: 14, productIds: LASTING_MIX },
      { daysAgo: 3, productIds: SYSTEMIC_MIX },
    ],
  },
  {
    // Freshly sprayed, with a dry week ahead.
    owner: 'grower',
    fields: {
      name: 'North Slope',
      variety_id: 'pinot-noir',
      area_ha: 2.4,
      lat: 44.7735,
      lon: 8.1168,
      planting_year: 2015,
      training: 'Guyot',
    },
    rains: [{ startsInHours: -140, hourCount: 3, totalMm: 4 }],
    sprays: [
      { daysAgo: 23, productIds: LASTING_MIX },
      { daysAgo: 12, productIds: SYSTEMIC_MIX },
      { daysAgo: 1, productIds: SYSTEMIC_MIX },
    ],
  },
  {
    // No spray on record.
    owner: 'neighbour',
    fields: {
      name: 'Bricco Alto',
      variety_id: 'nebbiolo',
      area_ha: 5,
      lat: 44.5861,
      lon: 7.9683,
      planting_year: 1987,
      training: 'Guyot',
    },
    rains: [{ startsInHours: -14, hourCount: 10, totalMm: 21 }],
    sprays: [],
  },
  {
    owner: 'neighbour',
    fields: {
      name: 'Chapel Field',
      variety_id: 'merlot',
      area_ha: 2.1,
      lat: 44.6604,
      lon: 8.2017,
      planting_year: 2012,
      training: 'Guyot',
    },
    rains: [{ startsInHours: 120, hourCount: 10, totalMm: 15 }],
    sprays: [
      { daysAgo: 20, productIds: SYSTEMIC_MIX },
      { daysAgo: 8, productIds: SYSTEMIC_MIX },
    ],
  },
  {
    // Winter in the southern hemisphere.
    owner: 'southernGrower',
    fields: {
      name: 'Creek Block',
      variety_id: 'syrah',
      area_ha: 7.5,
      lat: -34.5324,
      lon: 138.9512,
      planting_year: 1996,
      irrigated: true,
    },
    rains: [],
    sprays: [],
  },
];
