import { useNavigation } from '@react-navigation/native';
import { normalizeSearchText, type Vineyard } from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { useVineyards } from '../../api/vineyardQueries';
import { useUser } from '../../auth/SessionProvider';
import { Button } from '../../components/Button';
import { QueryList } from '../../components/QueryList';
import { TabScreen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { useGrowerFilter } from '../../components/useGrowerFilter';
import { useNoVineyardsState } from '../../components/useNoVineyardsState';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import { VerdictSummary } from './VerdictSummary';
import { VineyardCard } from './VineyardCard';

const MIN_SEARCHABLE_COUNT = 8;

/** By verdict, then by deadline. An order without a deadline is due now. */
function compareUrgency(a: Vineyard, b: Vineyard): number {
  const getRank = ({ verdict }: Vineyard): number =>
    VERDICT_STYLES[verdict?.kind ?? 'unknown'].rank;
  const getDeadlineMs = ({ verdict }: Vineyard): number =>
    verdict?.by ? Date.parse(verdict.by) : 0;
  return getRank(a) - getRank(b) || getDeadlineMs(a) - getDeadlineMs(b);
}

export function VineyardsScreen(): ReactNode {
  const navigation = useNavigation();
  const { role } = useUser();
  const query = useVineyards();
  const noVineyardsState = useNoVineyardsState();
  const { filterControl, matchesGrower } = useGrowerFilter();
  const [searchText, setSearchText] = useState('');

  const allVineyards = query.data ?? [];
  const searchTerm = normalizeSearchText(searchText);
  const vineyards = allVineyards
    .filter(matchesGrower)
    .filter(({ name, variety_name, farm_name }) =>
      normalizeSearchText(`${name} ${variety_name} ${farm_name}`).includes(searchTerm),
    )
    .sort(compareUrgency);

  return (
    <TabScreen title="Vineyards">
      <QueryList
        query={query}
        items={vineyards}
        timestamps={vineyards}
        renderItem={(vineyard) => <VineyardCard vineyard={vineyard} />}
        emptyState={
          noVineyardsState ?? {
            icon: 'search-outline',
            title: 'No vineyard matches',
            message: 'Try another name, variety or farm.',
          }
        }
        header={
          <>
            {filterControl}
            {allVineyards.length >= MIN_SEARCHABLE_COUNT && (
              <SearchInput label="Search vineyards" value={searchText} onChange={setSearchText} />
            )}
            {vineyards.length > 0 && <VerdictSummary vineyards={vineyards} />}
          </>
        }
        footer={
          role === 'grower' ? (
            <Button
              label="Add vineyard"
              icon="add-outline"
              onPress={() => navigation.navigate('VineyardEditor')}
            />
          ) : (
            <Button
              variant="secondary"
              label="Link another grower"
              icon="key-outline"
              onPress={() => navigation.navigate('RedeemCode')}
            />
          )
        }
      />
    </TabScreen>
  );
}
