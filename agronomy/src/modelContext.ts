import type { Treatment } from './coverage/treatments.ts';
import type { CropCalendar } from './phenology/cropCalendar.ts';
import type { RunInput } from './runInput.ts';
import type { Season } from './season/season.ts';

/** The inputs shared by every model that depends on the growth stage. */
export interface ModelContext {
  input: RunInput;
  season: Season;
  calendar: CropCalendar;
  treatments: Treatment[];
}
