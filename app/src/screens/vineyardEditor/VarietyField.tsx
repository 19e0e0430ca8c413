import { normalizeSearchText, type Variety } from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { useVarieties } from '../../api/vineyardQueries';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceField, useField } from '../../components/forms/fields';
import { Column } from '../../components/layout';
import { LinkRow } from '../../components/rows';
import { SearchInput } from '../../components/SearchInput';
import { CacheNotice } from '../../components/states';

const MAX_MATCH_COUNT = 6;

function findMatches(varieties: Variety[], searchText: string): Variety[] {
  const searchTerm = normalizeSearchText(searchText);
  return varieties
    .filter(({ name, synonyms }) =>
      [name, ...synonyms].some((text) => normalizeSearchText(text).includes(searchTerm)),
    )
    .slice(0, MAX_MATCH_COUNT);
}

export function VarietyField(): ReactNode {
  const query = useVarieties();
  const { setValue } = useField('variety_id');
  const [searchText, setSearchText] = useState('');
  const varieties = query.data ?? [];
  const matches = findMatches(varieties, searchText);

  function selectVariety(varietyId: string): void {
    setValue(varietyId);
    setSearchText('');
  }

  return (
    <Column gap="sm">
      <ChoiceField
        name="variety_id"
        label="Variety"
        options={varieties.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <SearchInput label="Search by name or synonym" value={searchText} onChange={setSearchText} />
      <CacheNotice query={query} />
      {searchText.trim() !== '' && (
        <Card>
          {matches.map(({ id, name, synonyms }) => (
            <LinkRow
              key={id}
              title={name}
              subtitle={synonyms.join(', ')}
              onPress={() => selectVariety(id)}
            />
          ))}
          {matches.length === 0 && (
            <AppText variant="secondary">
              No variety has this name. Choose one that buds and ripens at about the same time.
            </AppText>
          )}
        </Card>
      )}
    </Column>
  );
}
