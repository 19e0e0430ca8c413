import type { TimeContext } from '../dates.ts';
import type { UnitSystem } from '../units.ts';

export interface AdviceContext extends TimeContext {
  units: UnitSystem;
}

export interface Advice {
  /** The action in a few words, with no full stop: "Spray by tomorrow 14:00". */
  headline: string;
  /** The evidence, in full sentences with figures. */
  detail: string;
  /** Spray advice only: the spray window, or the statement that there is none. */
  window?: string;
}
