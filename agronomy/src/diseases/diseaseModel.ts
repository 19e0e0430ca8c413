import type { Disease } from '@rowrose/contract';
import type { ModelContext } from '../modelContext.ts';
import type { IndexRange, Season } from '../season/season.ts';

/** The hours of one infection. */
export interface InfectionPeriod extends IndexRange {
  /** The first hour of the rain or wetness that causes the infection. */
  onset: number;
  peak: number;
  isPrimary: boolean;
  powderyIndex: number | null;
}

export interface DiseaseRisk {
  /** Score per hour, from 0 to 1. Sprays never change it. */
  scores: Float64Array;
  periods: InfectionPeriod[];
}

export interface SymptomDays {
  first: number;
  last: number;
}

export interface DiseaseModel {
  disease: Disease;
  isSusceptibleStage: (bbch: number) => boolean;
  computeRisk: (context: ModelContext) => DiseaseRisk;
  predictSymptomDays: (season: Season, infectionHour: number) => SymptomDays;
}
