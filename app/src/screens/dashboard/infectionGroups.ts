import type { Infection } from '@rowrose/contract';

/** Merges back-to-back infections with the same status: powdery mildew has one per day. Newest first. */
export function mergeConsecutiveInfections(infections: Infection[], nowMs: number): Infection[] {
  const getStatusKey = ({ protection, product_name, level, start }: Infection): string =>
    `${protection} ${product_name} ${level} ${Date.parse(start) > nowMs}`;
  const merged: Infection[] = [];
  for (const infection of infections) {
    const previous = merged.at(0);
    if (previous?.end === infection.start && getStatusKey(previous) === getStatusKey(infection)) {
      merged[0] = { ...infection, start: previous.start, symptoms_from: previous.symptoms_from };
    } else {
      merged.unshift(infection);
    }
  }
  return merged;
}
