import { deduplicateItems, formatStage, type Vineyard } from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Select } from '../../components/forms/Select';

interface LotFilter {
  filterControls: ReactNode;
  matchingVineyards: Vineyard[];
}

/** The span of the sugar estimate, and of usual harvest readings. */
const BRIX_OPTIONS = [18, 19, 20, 21, 22, 23, 24].map((brix) => ({
  value: String(brix),
  label: `At least ${brix} °Brix`,
}));

/** For `below`, the estimate's `brix` is an upper bound, so it meets no minimum. */
function hasMinimumSugar({ sugar }: Vineyard, minBrix: number): boolean {
  return sugar !== null && sugar.basis !== 'below' && sugar.brix >= minBrix;
}

export function useLotFilter(vineyards: Vineyard[]): LotFilter {
  const [varietyId, setVarietyId] = useState('');
  const [stage, setStage] = useState('');
  const [minBrix, setMinBrix] = useState('');
  const varietyOptions = deduplicateItems(vineyards, ({ variety_id }) => variety_id).map(
    ({ variety_id, variety_name }) => ({ value: variety_id, label: variety_name }),
  );
  const stageOptions = [...new Set(vineyards.flatMap(({ bbch }) => bbch ?? []))]
    .sort((a, b) => a - b)
    .map((bbch) => ({ value: String(bbch), label: formatStage(bbch) }));
  return {
    filterControls: (
      <Card title="Find uniform vineyards">
        <Select
          label="Variety"
          options={[{ value: '', label: 'Any variety' }, ...varietyOptions]}
          value={varietyId}
          onChange={setVarietyId}
        />
        <Select
          label="Growth stage"
          options={[{ value: '', label: 'Any growth stage' }, ...stageOptions]}
          value={stage}
          onChange={setStage}
        />
        <Select
          label="Sugar estimate"
          options={[{ value: '', label: 'Any sugar estimate' }, ...BRIX_OPTIONS]}
          value={minBrix}
          onChange={setMinBrix}
        />
      </Card>
    ),
    matchingVineyards: vineyards
      .filter((vineyard) => !varietyId || vineyard.variety_id === varietyId)
      .filter((vineyard) => !stage || String(vineyard.bbch) === stage)
      .filter((vineyard) => !minBrix || hasMinimumSugar(vineyard, Number(minBrix))),
  };
}
