import { StackActions } from '@react-navigation/native';
import {
  DISEASES,
  formatTarget,
  INSECT_MODELS,
  PRODUCT_CATEGORY_LABELS,
  type Product,
} from '@rowrose/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CATALOGUE_KEY } from '../../api/productQueries';
import { useApi, useUser } from '../../auth/SessionProvider';
import { Heading } from '../../components/AppText';
import { Chip } from '../../components/Chips';
import { DoseFields } from '../../components/forms/DoseFields';
import {
  ChoiceField,
  FieldFrame,
  NumberField,
  TextField,
  useField,
} from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { Row } from '../../components/layout';
import { StackScreen } from '../../components/Screen';
import type { StackProps } from '../../navigation/routes';
import { createOptions, toggleItem } from '../../utils/collections';
import { createProductValues, parseProductValues } from './productForm';

const MODELLED_TARGETS: string[] = [...DISEASES, ...INSECT_MODELS, 'weeds'];
const MOBILITY_OPTIONS = createOptions({
  '': 'Not stated',
  contact: 'Contact',
  translaminar: 'Translaminar',
  systemic: 'Systemic',
});

function CategoryFields({ initialTargets }: { initialTargets: string[] }): ReactNode {
  const { value: category } = useField('category');
  const { value: targets, setValue: setTargets } = useField<string[]>('targets');
  if (category === 'fertiliser') {
    return (
      <>
        <NumberField name="n_pct" label="Nitrogen (% N)" />
        <NumberField
          name="p_pct"
          label="Phosphorus (% P)"
          hint="If the label gives P₂O₅, multiply it by 0.44."
        />
        <NumberField
          name="k_pct"
          label="Potassium (% K)"
          hint="If the label gives K₂O, multiply it by 0.83."
        />
      </>
    );
  }
  return (
    <>
      <FieldFrame label="Acts against">
        <Row canWrap>
          {[...new Set([...MODELLED_TARGETS, ...initialTargets])].map((target) => (
            <Chip
              key={target}
              role="checkbox"
              label={formatTarget(target)}
              isSelected={targets.includes(target)}
              onPress={() => setTargets(toggleItem(targets, target))}
            />
          ))}
        </Row>
      </FieldFrame>
      <ChoiceField name="mobility" label="Mobility" options={MOBILITY_OPTIONS} />
      <TextField name="mode_of_action" label="Mode of action" placeholder="FRAC M01" />
      <NumberField
        name="persistence_days"
        label="Persistence (days)"
        inputMode="numeric"
        hint="Without it, the product gives no cover in the models."
      />
      <NumberField
        name="rainfastness_mm"
        label="Rainfastness"
        unit="mm"
        hint="The rain that washes it off. If blank, that of a contact product is used."
      />
      <NumberField
        name="harvest_interval_days"
        label="Harvest interval (days)"
        inputMode="numeric"
      />
    </>
  );
}

export function ProductEditorScreen({ route }: StackProps<'ProductEditor'>): ReactNode {
  const original = route.params?.product;
  const isEdit = original?.source === 'user';
  const api = useApi();
  const { units } = useUser();
  const queryClient = useQueryClient();

  const form = useEditorForm(createProductValues(original ?? {}, units), async (values, parser) => {
    const input = parseProductValues(values, parser, original);
    const saved = await (isEdit ? api.updateProduct(original.id, input) : api.createProduct(input));
    queryClient.setQueryData<Product[]>(
      CATALOGUE_KEY,
      (products) => products && [saved, ...products.filter(({ id }) => id !== saved.id)],
    );
    return original && StackActions.popTo('ProductDetail', { productId: saved.id });
  });

  return (
    <StackScreen
      title={isEdit ? 'Edit product' : 'Your own product'}
      subtitle="Copy the figures from its label"
    >
      <FormBody form={form} submitLabel="Save product">
        <TextField name="name" label="Name" />
        <TextField
          name="authorisation_number"
          label="Authorisation number"
          hint="The legal spray record needs it."
          autoCorrect={false}
        />
        <ChoiceField
          name="category"
          label="Category"
          options={createOptions(PRODUCT_CATEGORY_LABELS)}
        />
        <DoseFields label="Maximum dose" doseName="max_dose" unitName="max_dose_unit" />
        <CategoryFields initialTargets={original?.targets ?? []} />

        <Heading>Optional details</Heading>
        <TextField
          name="active_substances"
          label="Active substances"
          placeholder="Folpet + Fosetyl"
        />
        <TextField name="concentration" label="Concentration" placeholder="800 g/kg" />
        <TextField name="formulation" label="Formulation" />
        <TextField name="functions" label="Function" placeholder="Fungicide" />
      </FormBody>
    </StackScreen>
  );
}
