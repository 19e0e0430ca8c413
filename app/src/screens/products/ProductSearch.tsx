import {
  capitalizeText,
  filterProducts,
  formatCount,
  formatTarget,
  joinParts,
  PRODUCT_FILTER_NAMES,
  type Product,
  type ProductFilters,
} from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { useCatalogue } from '../../api/productQueries';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { Row } from '../../components/layout';
import { QueryList } from '../../components/QueryList';
import { LinkRow } from '../../components/rows';
import { SearchInput } from '../../components/SearchInput';
import { ProductFilterPanel } from './ProductFilterPanel';
import { describeOrigin } from './productText';

function ProductCard({ product, onPress }: { product: Product; onPress: () => void }): ReactNode {
  const traits = joinParts(
    [product.functions.join(', '), product.mobility, product.concentration],
    ' · ',
  );
  const substances = product.active_substances.join(' + ');
  return (
    <Card>
      <LinkRow
        title={product.name}
        subtitle={substances === product.name ? undefined : substances}
        badge={product.withdrawn && <Badge tone="warning" label="Withdrawn" />}
        onPress={onPress}
      >
        {traits !== '' && <AppText variant="secondary">{capitalizeText(traits)}</AppText>}
        {product.targets.length > 0 && (
          <AppText variant="label">{product.targets.map(formatTarget).join(', ')}</AppText>
        )}
        <AppText variant="caption">{describeOrigin(product)}</AppText>
      </LinkRow>
    </Card>
  );
}

/** Searches the cached catalogue, so it works offline. */
export function ProductSearch({
  onSelect,
  onCreate,
}: {
  onSelect: (product: Product) => void;
  onCreate: () => void;
}): ReactNode {
  const query = useCatalogue();
  const [filters, setFilters] = useState<ProductFilters>({});
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const catalogue = query.data ?? [];
  const products = filterProducts(catalogue, filters);
  const filterCount = PRODUCT_FILTER_NAMES.filter((name) => filters[name]).length;
  return (
    <QueryList
      query={query}
      items={products}
      renderItem={(product) => <ProductCard product={product} onPress={() => onSelect(product)} />}
      emptyState={{
        icon: 'flask-outline',
        title: 'No product matches',
        message: 'Try the active substance, or add the product from its label.',
        action: { label: 'Add your own product', onPress: onCreate },
      }}
      header={
        <>
          <SearchInput
            label="Search products"
            value={filters.q ?? ''}
            onChange={(q) => setFilters({ ...filters, q })}
          />
          <Row canWrap>
            <Chip
              icon="options-outline"
              label={filterCount > 0 ? `Filters (${filterCount})` : 'Filters'}
              isSelected={areFiltersOpen}
              onPress={() => setAreFiltersOpen(!areFiltersOpen)}
            />
            {filterCount > 0 ? (
              <Chip
                icon="close-outline"
                label="Clear filters"
                onPress={() => setFilters({ q: filters.q })}
              />
            ) : (
              <Chip icon="add-outline" label="Own product" onPress={onCreate} />
            )}
          </Row>
          {areFiltersOpen && (
            <ProductFilterPanel catalogue={catalogue} filters={filters} onChange={setFilters} />
          )}
          {areFiltersOpen && (
            <Button
              label={`Show ${formatCount(products.length, 'product')}`}
              onPress={() => setAreFiltersOpen(false)}
            />
          )}
          {!areFiltersOpen && products.length > 0 && (
            <AppText variant="caption">{formatCount(products.length, 'product')}</AppText>
          )}
        </>
      }
    />
  );
}
