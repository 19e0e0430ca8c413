/** The BBCH codes that the phenology model resolves, in the grower's words. */
const STAGE_NAMES = new Map([
  [0, 'Dormant'],
  [1, 'Bud swell'],
  [5, 'Woolly bud'],
  [9, 'Budburst'],
  [11, 'First leaf'],
  [12, 'Two leaves'],
  [13, 'Three leaves'],
  [14, 'Four leaves'],
  [15, 'Five leaves'],
  [16, 'Six leaves'],
  [53, 'Clusters visible'],
  [55, 'Clusters swelling'],
  [57, 'Flowers separating'],
  [60, 'First caps falling'],
  [61, 'Start of flowering'],
  [63, 'Early flowering'],
  [65, 'Full flowering'],
  [68, 'Late flowering'],
  [69, 'End of flowering'],
  [71, 'Fruit set'],
  [73, 'Peppercorn berries'],
  [75, 'Pea-sized berries'],
  [77, 'Berries touching'],
  [79, 'Bunch closure'],
  [81, 'Start of veraison'],
  [83, 'Berries colouring'],
  [85, 'Berries softening'],
  [89, 'Ripe'],
]);

export const STAGE_CODES = [...STAGE_NAMES.keys()];

export function getStageName(bbch: number): string {
  return STAGE_NAMES.get(bbch) ?? 'Growth stage';
}

/** `65` → `Full flowering (BBCH 65)` */
export function formatStage(bbch: number): string {
  return `${getStageName(bbch)} (BBCH ${String(bbch).padStart(2, '0')})`;
}
