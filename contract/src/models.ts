import { z } from 'zod';

export const DISEASES = ['downy', 'powdery', 'grey_mould', 'black_rot'] as const;
export const INSECT_MODELS = ['moth', 'mealybug', 'leafhopper'] as const;
export const ABIOTIC_MODELS = ['frost', 'heat', 'water'] as const;
/** Models that output a risk value and advice, with no infections or verdict. */
const INDICATOR_MODELS = [...INSECT_MODELS, ...ABIOTIC_MODELS, 'nutrients', 'weeds'] as const;

export const diseaseSchema = z.enum(DISEASES, 'Choose a disease.');
export type Disease = z.infer<typeof diseaseSchema>;

export const indicatorModelSchema = z.enum(INDICATOR_MODELS);
export type IndicatorModel = z.infer<typeof indicatorModelSchema>;

export const alarmModelSchema = z.enum([...DISEASES, ...INDICATOR_MODELS, 'coverage', 'weather']);
export type AlarmModel = z.infer<typeof alarmModelSchema>;

export const MODEL_NAMES = ['phenology', ...DISEASES, ...INDICATOR_MODELS, 'coverage'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

export const MODEL_LABELS: Record<ModelName | AlarmModel, string> = {
  phenology: 'Growth stage',
  downy: 'Downy mildew',
  powdery: 'Powdery mildew',
  grey_mould: 'Grey mould',
  black_rot: 'Black rot',
  moth: 'Grapevine moth',
  mealybug: 'Vine mealybug',
  leafhopper: 'Leafhopper',
  frost: 'Frost',
  heat: 'Heat',
  water: 'Water stress',
  nutrients: 'Nutrients',
  weeds: 'Weeds',
  coverage: 'Spray cover',
  weather: 'Weather data',
};

export const alarmFamilySchema = z.enum([
  'diseases',
  'insects',
  'abiotic',
  'nutrients',
  'weeds',
  'weather',
]);
export type AlarmFamily = z.infer<typeof alarmFamilySchema>;

export const ALARM_FAMILY_LABELS: Record<AlarmFamily, string> = {
  diseases: 'Diseases',
  insects: 'Insects',
  abiotic: 'Abiotic',
  nutrients: 'Nutrients',
  weeds: 'Weeds',
  weather: 'Weather data',
};

export const ALARM_FAMILY_BY_MODEL: Record<AlarmModel, AlarmFamily> = {
  downy: 'diseases',
  powdery: 'diseases',
  grey_mould: 'diseases',
  black_rot: 'diseases',
  coverage: 'diseases',
  moth: 'insects',
  mealybug: 'insects',
  leafhopper: 'insects',
  frost: 'abiotic',
  heat: 'abiotic',
  water: 'abiotic',
  nutrients: 'nutrients',
  weeds: 'weeds',
  weather: 'weather',
};

/** Classification of a model value: below 0.3, 0.3 to 0.6, above 0.6, or lacking data. */
export const riskLevelSchema = z.enum(['low', 'warning', 'critical', 'unknown']);
export type RiskLevel = z.infer<typeof riskLevelSchema>;

export const alarmLevelSchema = z.enum(['info', 'warning', 'critical']);
export type AlarmLevel = z.infer<typeof alarmLevelSchema>;
