import {
  canEditRecord,
  formatFullDate,
  formatQuantity,
  formatStage,
  MODEL_LABELS,
  type Observation,
  type UnitSystem,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useAction } from '../../api/useAction';
import { useObservations, useVineyard } from '../../api/vineyardQueries';
import { useApi, useUser } from '../../auth/SessionProvider';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryList } from '../../components/QueryList';
import { ListRow } from '../../components/rows';
import { StackScreen } from '../../components/Screen';
import type { StackProps } from '../../navigation/routes';
import { OBSERVATION_KINDS } from './observationKinds';

const REMOVAL_CONFIRMATION = {
  title: 'Remove this observation?',
  message: 'The models will run again without it.',
  confirmLabel: 'Remove',
};

function describeObservation(observation: Observation, units: UnitSystem): string {
  switch (observation.kind) {
    case 'stage':
      return formatStage(observation.bbch);
    case 'rain':
      return `${formatQuantity(observation.rain_mm, 'mm', units)} of rain`;
    case 'symptoms':
      return `${MODEL_LABELS[observation.disease]}: ${observation.found ? 'symptoms found' : 'looked, found nothing'}`;
  }
}

export function ObservationsScreen({ route }: StackProps<'Observations'>): ReactNode {
  const api = useApi();
  const user = useUser();
  const vineyard = useVineyard(route.params.vineyardId);
  const query = useObservations(route.params.vineyardId);
  const { confirmAction } = useAction();
  return (
    <StackScreen title="Observations" subtitle={vineyard?.name}>
      <QueryList
        query={query}
        items={query.data}
        emptyState={{
          icon: 'eye-outline',
          title: 'No observations yet',
          message:
            'Growth stages, rain gauge readings and symptoms that are logged on the dashboard appear here.',
        }}
        renderItem={(observation) => (
          <Card>
            <ListRow
              icon={OBSERVATION_KINDS[observation.kind].icon}
              title={describeObservation(observation, user.units)}
              subtitle={formatFullDate(observation.date)}
              trailing={
                vineyard &&
                canEditRecord(vineyard.caller_role, observation, user.id) && (
                  <IconButton
                    label="Remove observation"
                    icon="trash-outline"
                    onPress={() =>
                      confirmAction(REMOVAL_CONFIRMATION, () =>
                        api.deleteObservation(observation.id),
                      )
                    }
                  />
                )
              }
            />
          </Card>
        )}
      />
    </StackScreen>
  );
}
