import { doseUnitSchema, getUnitLabel } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../auth/SessionProvider';
import { Column, Row } from '../layout';
import { ChoiceField, NumberField } from './fields';

export function DoseFields({
  label,
  doseName,
  unitName,
}: {
  label: string;
  doseName: string;
  unitName: string;
}): ReactNode {
  const { units } = useUser();
  return (
    <Row gap="md" align="flex-start">
      <Column isFlexible>
        <NumberField name={doseName} label={label} />
      </Column>
      <Column isFlexible>
        <ChoiceField
          name={unitName}
          label="Unit"
          options={doseUnitSchema.options.map((unit) => ({
            value: unit,
            label: getUnitLabel(unit, units),
          }))}
        />
      </Column>
    </Row>
  );
}
