import {
  capitalizeText,
  roundNumber,
  type DoseUnit,
  type LabelUse,
  type Product,
} from '@rowrose/contract';
import { createProduct } from '../createProduct.ts';
import { deriveTraits, findSubstance, listDistinct } from '../substances.ts';
import type { ProductRow, UseRow } from './readArchive.ts';
import { translateTerm } from './translations.ts';

/** E-Phy unit → `[DoseUnit, factor]`. Counts such as dispensers per hectare have no equivalent. */
const DOSE_CONVERSIONS = new Map<string, [DoseUnit, number]>([
  ['kg/ha', ['kg_ha', 1]],
  ['g/ha', ['kg_ha', 0.001]],
  ['g/m²', ['kg_ha', 10]],
  ['g/10 m²', ['kg_ha', 1]],
  ['g/100 m²', ['kg_ha', 0.1]],
  ['L/ha', ['l_ha', 1]],
  ['mL/ha', ['l_ha', 0.001]],
  ['mL/m²', ['l_ha', 10]],
  ['mL/10 m²', ['l_ha', 1]],
  ['L/10 m²', ['l_ha', 1_000]],
  ['L/100 m²', ['l_ha', 100]],
  ['kg/hL', ['g_hl', 1_000]],
  ['g/L', ['g_hl', 100]],
  ['L/hL', ['ml_hl', 1_000]],
  ['mL/L', ['ml_hl', 100]],
]);

const DOSE_DECIMALS = 6;

function splitList(text: string): string[] {
  return text
    .split('|')
    .map((item) => item.trim())
    .filter(Boolean);
}

/** A blank cell means "not stated", never 0. */
function parseOptionalNumber(row: UseRow, column: keyof UseRow): number | null {
  const text = row[column];
  if (text === '') return null;
  if (!(Number(text) >= 0))
    throw new Error(`product ${row.number}: ${column} "${text}" is not a number`);
  return Number(text);
}

/** Parses `French name (English name) value unit` from the right, since both names can contain brackets. */
function parseIngredient(text: string): { frenchName: string; concentration: string } {
  const closingIndex = text.lastIndexOf(')');
  let depth = 0;
  for (let index = closingIndex; index > 0; index--) {
    if (text[index] === ')') depth++;
    if (text[index] === '(') depth--;
    if (depth === 0) {
      return {
        frenchName: text.slice(0, index).trim(),
        concentration: text
          .slice(closingIndex + 1)
          .trim()
          .replace('.0 ', ' '),
      };
    }
  }
  return { frenchName: text, concentration: '' };
}

function convertUse(row: UseRow): LabelUse {
  const [, method, target] = row.identifier.split('*');
  const dose = parseOptionalNumber(row, 'dose');
  const conversion = DOSE_CONVERSIONS.get(row.doseUnit);
  const maximum =
    dose && conversion
      ? {
          max_dose: roundNumber(dose * conversion[1], DOSE_DECIMALS),
          max_dose_unit: conversion[0],
        }
      : { max_dose: null, max_dose_unit: null };
  return {
    target: translateTerm(method === 'Désherbage' ? method : target),
    dose_text: dose ? `${dose} ${translateTerm(row.doseUnit)}` : '',
    ...maximum,
    harvest_interval_days: parseOptionalNumber(row, 'harvestIntervalDays'),
    first_bbch: parseOptionalNumber(row, 'firstBbch'),
    last_bbch: parseOptionalNumber(row, 'lastBbch'),
  };
}

/**
 * An operation names no target, so the maximum dose is the highest of any use, preferring doses
 * per hectare, and the harvest interval is the longest.
 */
function summarizeUses(
  uses: LabelUse[],
): Pick<Product, 'max_dose' | 'max_dose_unit' | 'harvest_interval_days'> {
  const usesByDose = uses.toSorted((a, b) => (b.max_dose ?? 0) - (a.max_dose ?? 0));
  const { max_dose, max_dose_unit } =
    usesByDose.find((use) => use.max_dose_unit?.endsWith('_ha')) ?? usesByDose[0];
  const intervalsDays = uses.flatMap((use) => use.harvest_interval_days ?? []);
  return {
    max_dose,
    max_dose_unit,
    harvest_interval_days: intervalsDays.length > 0 ? Math.max(...intervalsDays) : null,
  };
}

/** `useRows` holds the product's authorised vine uses, and must not be empty. */
export function convertProduct(row: ProductRow, useRows: UseRow[], edition: string): Product {
  const ingredients = splitList(row.substances).map(parseIngredient);
  const substances = ingredients.flatMap(({ frenchName }) => findSubstance(frenchName) ?? []);
  const uses = useRows
    .map(convertUse)
    .sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
  const targets = listDistinct(uses.map(({ target }) => target));
  const functions = listDistinct(splitList(row.functions).map(translateTerm));
  return createProduct({
    id: `fr-${row.number}`,
    source: 'ephy',
    name: row.name,
    aliases: splitList(row.aliases),
    category: functions.includes('herbicide') ? 'herbicide' : 'protection',
    functions,
    active_substances: ingredients.map(
      ({ frenchName }) => findSubstance(frenchName)?.name ?? capitalizeText(frenchName),
    ),
    formulation: translateTerm(row.formulation),
    concentration: ingredients.map(({ concentration }) => concentration).join(' + '),
    targets,
    authorisation_number: row.number,
    uses,
    country: 'FR',
    edition,
    ...summarizeUses(uses),
    ...deriveTraits(substances, targets),
  });
}
