import type { Vineyard } from '@rowrose/contract';
import type { Option } from './collections';

export const ALL_VINEYARDS_OPTION: Option = { value: '', label: 'All vineyards' };

export function createVineyardOptions(vineyards: Vineyard[]): Option[] {
  return vineyards.map(({ id, name, owner_name, caller_role }) => ({
    value: id,
    label: caller_role === 'owner' ? name : `${name} (${owner_name})`,
  }));
}

/** `vineyardId`, else the only vineyard. With several, the user must choose. */
export function getInitialVineyardId(
  vineyards: Vineyard[],
  vineyardId: string | undefined,
): string {
  return vineyardId ?? (vineyards.length === 1 ? vineyards[0].id : '');
}
