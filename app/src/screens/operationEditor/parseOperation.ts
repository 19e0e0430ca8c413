import {
  findOperationErrors,
  operationInputSchema,
  type Operation,
  type User,
  type Vineyard,
} from '@rowrose/contract';
import { FormValidationError, type FormParser } from '../../components/forms/FormParser';
import { hasProductSection, needsStartTime, type OperationValues } from './operationValues';

interface ParseContext {
  id: string;
  user: User;
  vineyard: Vineyard | undefined;
  /** The version being edited. */
  original: Operation | undefined;
  isOriginalRefused: boolean;
  rainDates: string[];
  nowMs: number;
}

const START_TIME_REQUIRED_MESSAGE =
  'It rained on this day. Confirm the start time, so that only the rain after the spray counts.';

/** Validates the form as the server will, and returns the record to queue. */
export function parseOperation(
  values: OperationValues,
  parser: FormParser,
  context: ParseContext,
): Operation {
  const { user, vineyard, original, nowMs } = context;
  if (!vineyard) throw new FormValidationError({ vineyard_id: 'Choose a vineyard.' });

  const { date, type } = values;
  const start_time = values.start_time || null;
  const area_ha =
    parser.parseQuantity('area_ha', values.area_ha, 'ha', original?.area_ha, vineyard.area_ha) ??
    NaN;
  const stored = context.isOriginalRefused ? undefined : original;
  parser.addErrors(
    findOperationErrors({ date, start_time, area_ha }, vineyard, {
      nowMs,
      units: user.units,
      stored,
    }),
  );
  if (needsStartTime(values, context.rainDates))
    parser.addErrors({ start_time: START_TIME_REQUIRED_MESSAGE });

  const fields = parser.validateInput(operationInputSchema, {
    ...values,
    id: context.id,
    start_time,
    area_ha,
    water_l_ha: hasProductSection(values)
      ? parser.parseQuantity('water_l_ha', values.water_l_ha, 'l_ha', original?.water_l_ha)
      : null,
    harvest_t:
      type === 'harvest'
        ? parser.parseQuantity('harvest_t', values.harvest_t, 't', original?.harvest_t)
        : null,
    harvest_brix:
      type === 'harvest' ? parser.parseNumber('harvest_brix', values.harvest_brix) : null,
    products: values.products.map((line, index) => ({
      ...line,
      dose: parser.parseQuantity(`products.${index}.dose`, line.dose, line.unit, line.initialDose),
    })),
    // An edit is always later than its original, even on a phone with a slow clock.
    updated_at: new Date(
      Math.max(nowMs, original ? Date.parse(original.updated_at) + 1 : 0),
    ).toISOString(),
  });
  const { author_id, author_name } = original ?? {
    author_id: user.id,
    author_name: user.display_name,
  };
  const products = fields.products.map((line, index) => ({
    ...values.products[index].snapshot,
    ...line,
  }));
  return { ...fields, products, author_id, author_name, vineyard_name: vineyard.name };
}
