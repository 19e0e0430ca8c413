import {
  compareDoseWithMaximum,
  convertToMetric,
  formatQuantity,
  parseTypedNumber,
  type MetricUnit,
  type UnitSystem,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../auth/SessionProvider';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DoseFields } from '../../components/forms/DoseFields';
import { useField } from '../../components/forms/fields';
import { Notice, type NoticeProps } from '../../components/Notice';
import { ListRow } from '../../components/rows';
import type { ProductLineValues } from './operationValues';

function parseMetricValue(text: string, unit: MetricUnit, units: UnitSystem): number | null {
  const { value } = parseTypedNumber(text);
  return value ? convertToMetric(value, unit, units) : null;
}

/** A warning only: the register must hold what was really applied. */
function getDoseNotice(
  { dose: doseText, unit, snapshot }: ProductLineValues,
  waterText: string,
  units: UnitSystem,
): NoticeProps | null {
  const dose = parseMetricValue(doseText, unit, units);
  if (dose === null || snapshot.max_dose === null || snapshot.max_dose_unit === null) return null;
  const maximum = { dose: snapshot.max_dose, unit: snapshot.max_dose_unit };
  switch (
    compareDoseWithMaximum({ dose, unit }, maximum, parseMetricValue(waterText, 'l_ha', units))
  ) {
    case 'exceeded':
      return {
        tone: 'warning',
        message: 'This is over the label maximum. You can still save what was really applied.',
      };
    case 'needs_water_volume':
      return {
        tone: 'info',
        message: 'Enter the water volume to check this dose against the label maximum.',
      };
    case 'incomparable_units':
      return {
        tone: 'info',
        message: 'The label maximum is in another kind of unit, so this dose is not checked.',
      };
    case 'within':
      return null;
  }
}

export function ProductLine({
  line,
  index,
  onRemove,
}: {
  line: ProductLineValues;
  index: number;
  onRemove: () => void;
}): ReactNode {
  const { units } = useUser();
  const { value: waterText } = useField('water_l_ha');
  const { name, max_dose, max_dose_unit, withdrawn } = line.snapshot;
  const doseNotice = getDoseNotice(line, waterText, units);
  return (
    <Card>
      <ListRow
        title={name}
        subtitle={
          max_dose !== null && max_dose_unit !== null
            ? `Label maximum ${formatQuantity(max_dose, max_dose_unit, units)}`
            : undefined
        }
        trailing={<IconButton label={`Remove ${name}`} icon="close-outline" onPress={onRemove} />}
      />
      <DoseFields
        label="Dose"
        doseName={`products.${index}.dose`}
        unitName={`products.${index}.unit`}
      />
      {doseNotice && <Notice {...doseNotice} />}
      {withdrawn && (
        <Notice
          tone="warning"
          message="This product has been withdrawn. You can still save what was really applied."
        />
      )}
    </Card>
  );
}
