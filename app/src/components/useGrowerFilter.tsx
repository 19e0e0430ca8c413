import { deduplicateItems } from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { useVineyards } from '../api/vineyardQueries';
import { useUser } from '../auth/SessionProvider';
import { ChipFilter } from './Chips';
import { Select } from './forms/Select';

interface GrowerFilter {
  /** Null for a grower's own account. */
  filterControl: ReactNode;
  matchesGrower: (record: { owner_id: string }) => boolean;
}

const MAX_CHIP_COUNT = 6;

export function useGrowerFilter(): GrowerFilter {
  const { role } = useUser();
  const { data: vineyards = [] } = useVineyards();
  const [selectedId, setSelectedId] = useState('');
  const growers = deduplicateItems(vineyards, ({ owner_id }) => owner_id)
    .map(({ owner_id, owner_name }) => ({ value: owner_id, label: owner_name }))
    .sort((a, b) => a.label.localeCompare(b.label));
  // The selected grower's link can end.
  const growerId = growers.some(({ value }) => value === selectedId) ? selectedId : '';
  const Control = growers.length > MAX_CHIP_COUNT ? Select : ChipFilter;
  const options = [{ value: '', label: 'All growers' }, ...growers];
  return {
    filterControl:
      role === 'grower' || growers.length === 0 ? null : (
        <Control label="Grower" options={options} value={growerId} onChange={setSelectedId} />
      ),
    matchesGrower: ({ owner_id }) => growerId === '' || owner_id === growerId,
  };
}
