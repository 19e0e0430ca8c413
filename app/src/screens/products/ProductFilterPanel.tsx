import {
  capitalizeText,
  formatTarget,
  listFilterValues,
  PRODUCT_CATEGORY_LABELS,
  type Product,
  type ProductCategory,
  type ProductFilterName,
  type ProductFilters,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/forms/fields';
import { Select } from '../../components/forms/Select';
import { SearchInput } from '../../components/SearchInput';
import { getCountryName } from './productText';

const LIST_FILTERS: {
  name: ProductFilterName;
  label: string;
  formatValue?: (value: string) => string;
}[] = [
  {
    name: 'category',
    label: 'Category',
    formatValue: (category) => PRODUCT_CATEGORY_LABELS[category as ProductCategory],
  },
  { name: 'function', label: 'Function' },
  { name: 'target', label: 'Target', formatValue: formatTarget },
  { name: 'mobility', label: 'Mobility' },
  { name: 'active_substance', label: 'Active substance' },
  { name: 'mode_of_action', label: 'Mode of action' },
  { name: 'formulation', label: 'Formulation' },
];

/** ISO 3166's code for an unspecified country. It matches no national register. */
const OTHER_COUNTRY_OPTION = { value: 'ZZ', label: 'Elsewhere: generic and own only' };
const ANY_OPTION = { value: '', label: 'Any' };

interface ProductFilterPanelProps {
  catalogue: Product[];
  filters: ProductFilters;
  onChange: (filters: ProductFilters) => void;
}

export function ProductFilterPanel({
  catalogue,
  filters,
  onChange,
}: ProductFilterPanelProps): ReactNode {
  const setFilter = (name: ProductFilterName, value: string): void =>
    onChange({ ...filters, [name]: value || undefined });
  const countryOptions = listFilterValues(catalogue, 'country').map((value) => ({
    value,
    label: getCountryName(value),
  }));
  return (
    <Card>
      {LIST_FILTERS.map(({ name, label, formatValue = capitalizeText }) => (
        <FieldFrame key={name} label={label}>
          <Select
            label={label}
            options={[
              ANY_OPTION,
              ...listFilterValues(catalogue, name).map((value) => ({
                value,
                label: formatValue(value),
              })),
            ]}
            value={filters[name] ?? ''}
            onChange={(value) => setFilter(name, value)}
          />
        </FieldFrame>
      ))}
      {countryOptions.length > 0 && (
        <FieldFrame label="Country">
          <Select
            label="Country"
            options={[ANY_OPTION, ...countryOptions, OTHER_COUNTRY_OPTION]}
            value={filters.country ?? ''}
            onChange={(value) => setFilter('country', value)}
          />
        </FieldFrame>
      )}
      <FieldFrame label="Concentration" hint="Such as 800 g/kg.">
        <SearchInput
          label="Concentration"
          value={filters.concentration ?? ''}
          onChange={(value) => setFilter('concentration', value)}
        />
      </FieldFrame>
    </Card>
  );
}
