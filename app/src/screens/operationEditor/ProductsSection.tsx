import { useNavigation } from '@react-navigation/native';
import {
  formatFullDate,
  formatTarget,
  getEarliestHarvestDate,
  MAX_PRODUCTS_PER_OPERATION,
  type Operation,
  type Product,
} from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Modal } from 'react-native';
import { useCatalogue } from '../../api/productQueries';
import { useUser } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chips';
import { FieldFrame } from '../../components/forms/fields';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { ProductSearch } from '../products/ProductSearch';
import { createProductLine, type OperationValues } from './operationValues';
import { ProductLine } from './ProductLine';
import { findRepeatableMix, suggestProducts, type SuggestionInput } from './productSuggestions';

interface SuggestionsProps {
  input: SuggestionInput;
  chosenIds: string[];
  onChoose: (products: Product[]) => void;
}

function Suggestions({ input, chosenIds, onChoose }: SuggestionsProps): ReactNode {
  const mix = chosenIds.length === 0 ? findRepeatableMix(input) : [];
  return (
    <>
      {input.targets.length > 0 && (
        <AppText variant="secondary">For {formatTarget(input.targets[0]).toLowerCase()}:</AppText>
      )}
      <Row canWrap>
        {mix.length > 0 && (
          <Chip
            icon="repeat-outline"
            label={`Last mix: ${mix.map(({ name }) => name).join(', ')}`}
            onPress={() => onChoose(mix)}
          />
        )}
        {suggestProducts(input, chosenIds).map((product) => (
          <Chip
            key={product.id}
            icon="add-outline"
            label={product.name}
            onPress={() => onChoose([product])}
          />
        ))}
      </Row>
    </>
  );
}

export function ProductsSection({
  history,
  targets,
}: {
  history: Operation[];
  targets: string[];
}): ReactNode {
  const navigation = useNavigation();
  const { units } = useUser();
  const { data: catalogue = [] } = useCatalogue();
  const { control, clearErrors } = useFormContext<OperationValues>();
  const { errors } = useFormState({ control, name: 'products' });
  const { fields, append, remove } = useFieldArray({ control, name: 'products' });
  const [type, date, lines] = useWatch({ control, name: ['type', 'date', 'products'] });
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const uncoveredTargets =
    type === 'spray'
      ? targets.filter(
          (target) => !fields.some(({ snapshot }) => snapshot.targets.includes(target)),
        )
      : [];
  const earliestHarvestDate = date
    ? getEarliestHarvestDate(
        date,
        fields.map(({ snapshot }) => snapshot),
      )
    : null;
  const closeSearch = (): void => setIsSearchOpen(false);

  function addProducts(products: Product[]): void {
    append(
      products.map((product) => createProductLine(product, history, units)),
      { shouldFocus: false },
    );
    clearErrors('products');
    closeSearch();
  }

  function openProductEditor(): void {
    closeSearch();
    navigation.navigate('ProductEditor');
  }

  return (
    <Column gap="sm">
      <FieldFrame label="Products" error={errors.products?.message} />
      {fields.map((field, index) => (
        <ProductLine
          key={field.id}
          line={{ ...field, ...lines[index] }}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {(fields.length === 0 || uncoveredTargets.length > 0) && (
        <Suggestions
          input={{ catalogue, history, type, targets: uncoveredTargets }}
          chosenIds={fields.map(({ product_id }) => product_id)}
          onChoose={addProducts}
        />
      )}
      {fields.length < MAX_PRODUCTS_PER_OPERATION && (
        <Button
          variant="secondary"
          icon="search-outline"
          label="Find a product"
          onPress={() => setIsSearchOpen(true)}
        />
      )}
      {earliestHarvestDate !== null && (
        <Notice
          tone="info"
          icon="basket-outline"
          message={`Earliest harvest: ${formatFullDate(earliestHarvestDate)}.`}
        />
      )}

      <Modal
        visible={isSearchOpen}
        statusBarTranslucent
        animationType="slide"
        aria-label="Find a product"
        onRequestClose={closeSearch}
      >
        <StackScreen title="Find a product" onBack={closeSearch}>
          <ProductSearch
            onSelect={(product) => addProducts([product])}
            onCreate={openProductEditor}
          />
        </StackScreen>
      </Modal>
    </Column>
  );
}
