import {
  formatCoordinates,
  parseTypedCoordinates,
  vineyardInputSchema,
  type Coordinates,
  type ParseResult,
  type UnitSystem,
  type Vineyard,
  type VineyardFields,
} from '@rowrose/contract';
import { formatInputValue, type FormParser } from '../../components/forms/FormParser';

type TextFieldName =
  | 'name'
  | 'location'
  | 'area_ha'
  | 'variety_id'
  | 'planting_year'
  | 'training'
  | 'soil'
  | 'farm_id'
  | 'parcel_reference'
  | 'expected_yield_t_ha';
type SwitchFieldName = 'irrigated' | 'black_rot_advice' | 'grey_mould_advice';
export type VineyardValues = Record<TextFieldName, string> & Record<SwitchFieldName, boolean>;

const NEW_VINEYARD_VALUES: VineyardValues = {
  name: '',
  location: '',
  area_ha: '',
  variety_id: '',
  planting_year: '',
  training: '',
  soil: 'loam',
  farm_id: '',
  parcel_reference: '',
  expected_yield_t_ha: '',
  irrigated: false,
  black_rot_advice: true,
  grey_mould_advice: true,
};

const coordinatesSchema = vineyardInputSchema.pick({ lat: true, lon: true });

export function createVineyardValues(
  vineyard: Vineyard | undefined,
  units: UnitSystem,
): VineyardValues {
  if (!vineyard) return NEW_VINEYARD_VALUES;
  const { lat, lon, ...fields } = vineyardInputSchema.parse(vineyard);
  return {
    ...fields,
    farm_id: vineyard.farm_id,
    location: formatCoordinates({ lat, lon }),
    area_ha: formatInputValue(fields.area_ha, 'ha', units),
    planting_year: String(fields.planting_year ?? ''),
    expected_yield_t_ha: formatInputValue(fields.expected_yield_t_ha, 't_ha', units),
  };
}

/** Parses typed coordinates and checks their range. */
export function parseLocation(text: string): ParseResult<Coordinates> {
  const result = parseTypedCoordinates(text);
  const rangeError = result.value && coordinatesSchema.safeParse(result.value).error;
  return rangeError ? { error: rangeError.issues[0].message } : result;
}

export function parseVineyardValues(
  values: VineyardValues,
  parser: FormParser,
  stored: Vineyard | undefined,
): VineyardFields {
  // Unchanged text keeps the stored precision, since any difference counts as moving the vineyard.
  const isLocationUnchanged = stored && values.location === formatCoordinates(stored);
  const location = isLocationUnchanged
    ? stored
    : parser.unwrapResult('location', parseLocation(values.location));
  return parser.validateInput(vineyardInputSchema, {
    ...values,
    lat: location?.lat,
    lon: location?.lon,
    farm_id: values.farm_id || null,
    area_ha: parser.parseQuantity('area_ha', values.area_ha, 'ha', stored?.area_ha),
    planting_year: parser.parseNumber('planting_year', values.planting_year),
    expected_yield_t_ha: parser.parseQuantity(
      'expected_yield_t_ha',
      values.expected_yield_t_ha,
      't_ha',
      stored?.expected_yield_t_ha,
    ),
  });
}
