import {
  capitalizeText,
  formatCount,
  formatQuantity,
  formatTarget,
  joinParts,
  PRODUCT_CATEGORY_LABELS,
  type LabelUse,
  type OperationType,
  type Product,
  type ProductCategory,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useCatalogue } from '../../api/productQueries';
import { useUser } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { FactRow, ListRow } from '../../components/rows';
import { StackScreen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { QueryFallback } from '../../components/states';
import { useNoVineyardsState } from '../../components/useNoVineyardsState';
import type { StackProps } from '../../navigation/routes';
import { describeOrigin } from './productText';

const OPERATION_TYPE_BY_CATEGORY: Record<ProductCategory, OperationType> = {
  protection: 'spray',
  herbicide: 'weeding',
  fertiliser: 'fertilising',
};

const SOURCE_NOTES: Record<Product['source'], string> = {
  starter:
    'These figures are typical of French labels. Check your own label, and that the product is authorised in your country.',
  ephy: 'From the E-Phy register (ANSES), valid in France only. The maximum dose is the highest of any use, and the harvest interval the longest.',
  user: 'As you entered it.',
};

function LabelCard({ product }: { product: Product }): ReactNode {
  const { units } = useUser();
  const { max_dose, max_dose_unit, harvest_interval_days, mobility } = product;
  const nutrients = Object.entries({ N: product.n_pct, P: product.p_pct, K: product.k_pct }).map(
    ([symbol, percent]) => percent !== null && `${percent}% ${symbol}`,
  );
  return (
    <Card title="Label">
      <FactRow label="Category" value={PRODUCT_CATEGORY_LABELS[product.category]} />
      <FactRow label="Function" value={capitalizeText(product.functions.join(', '))} />
      <FactRow label="Active substance" value={product.active_substances.join(' + ')} />
      <FactRow label="Concentration" value={product.concentration} />
      <FactRow label="As elements" value={joinParts(nutrients, ', ')} />
      <FactRow label="Formulation" value={product.formulation} />
      <FactRow label="Mobility" value={mobility && capitalizeText(mobility)} />
      <FactRow label="Mode of action" value={product.mode_of_action} />
      <FactRow
        label="Maximum dose"
        value={
          max_dose !== null &&
          max_dose_unit !== null &&
          formatQuantity(max_dose, max_dose_unit, units)
        }
      />
      <FactRow
        label="Harvest interval"
        value={harvest_interval_days !== null && formatCount(harvest_interval_days, 'day')}
      />
      <FactRow label="Authorisation" value={product.authorisation_number} />
      <FactRow label="Also sold as" value={product.aliases.join(', ')} />
      <AppText variant="caption">{SOURCE_NOTES[product.source]}</AppText>
    </Card>
  );
}

function ProtectionCard({ product }: { product: Product }): ReactNode {
  const { units } = useUser();
  function describeProtection(target: string): string {
    const protection = product.protection.find((entry) => entry.target === target);
    if (!protection) return 'No lasting cover';
    const { persistence_days, rainfastness_mm } = protection;
    return joinParts([
      formatCount(persistence_days, 'day'),
      rainfastness_mm !== null && `or ${formatQuantity(rainfastness_mm, 'mm', units)}`,
    ]);
  }
  return (
    <Card title={product.source === 'user' ? 'How long it lasts' : 'How long it lasts (estimates)'}>
      {product.targets.map((target) => (
        <FactRow key={target} label={formatTarget(target)} value={describeProtection(target)} />
      ))}
    </Card>
  );
}

function describeUse({
  dose_text,
  first_bbch,
  last_bbch,
  harvest_interval_days,
}: LabelUse): string {
  const stages = joinParts([
    first_bbch !== null && `from BBCH ${first_bbch}`,
    last_bbch !== null && `to BBCH ${last_bbch}`,
  ]);
  return joinParts(
    [
      dose_text,
      stages,
      harvest_interval_days !== null && `${formatCount(harvest_interval_days, 'day')} to harvest`,
    ],
    ' · ',
  );
}

export function ProductDetailScreen({ navigation, route }: StackProps<'ProductDetail'>): ReactNode {
  const { role } = useUser();
  const hasVineyards = useNoVineyardsState() === null;
  const query = useCatalogue();
  const product = query.data?.find(({ id }) => id === route.params.productId);
  if (!product)
    return (
      <StackScreen title="Product">
        <QueryFallback query={query} />
      </StackScreen>
    );
  return (
    <StackScreen title={product.name} subtitle={describeOrigin(product)}>
      <ScrollContent>
        {product.withdrawn && (
          <Notice
            tone="warning"
            message="This product has been withdrawn. It stays here for old records."
          />
        )}
        <LabelCard product={product} />
        {product.targets.length > 0 && <ProtectionCard product={product} />}
        {product.uses.length > 0 && (
          <Card title="Authorised uses">
            {product.uses.map((use, index) => (
              <ListRow key={index} title={formatTarget(use.target)} subtitle={describeUse(use)} />
            ))}
          </Card>
        )}
        {role !== 'org_manager' && hasVineyards && (
          <Button
            icon="add-outline"
            label="Add to an operation"
            onPress={() =>
              navigation.navigate('OperationEditor', {
                product,
                type: OPERATION_TYPE_BY_CATEGORY[product.category],
              })
            }
          />
        )}
        <Button
          variant="secondary"
          icon="create-outline"
          label={product.source === 'user' ? 'Edit product' : 'Copy and correct'}
          onPress={() => navigation.navigate('ProductEditor', { product })}
        />
      </ScrollContent>
    </StackScreen>
  );
}
