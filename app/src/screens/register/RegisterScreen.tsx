import { useNavigation } from '@react-navigation/native';
import {
  canEditRecord,
  OPERATION_TYPE_LABELS,
  type Operation,
  type OperationType,
} from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { useRegister } from '../../api/operationQueries';
import { useVineyards } from '../../api/vineyardQueries';
import { useUser } from '../../auth/SessionProvider';
import { Button } from '../../components/Button';
import { ChipFilter } from '../../components/Chips';
import { Select } from '../../components/forms/Select';
import { Column, Row } from '../../components/layout';
import { QueryList } from '../../components/QueryList';
import { TabScreen } from '../../components/Screen';
import type { EmptyStateProps } from '../../components/states';
import { useNoVineyardsState } from '../../components/useNoVineyardsState';
import { createOptions } from '../../utils/collections';
import { ALL_VINEYARDS_OPTION, createVineyardOptions } from '../../utils/vineyardOptions';
import { OperationCard } from './OperationCard';

const TYPE_OPTIONS = createOptions({ '': 'All', ...OPERATION_TYPE_LABELS });

const EMPTY_REGISTER_STATE: EmptyStateProps = {
  icon: 'book-outline',
  title: 'The register is empty',
  message:
    'Every spray and other job in the vines is kept here. Records can be logged without a signal.',
};
const NO_MATCH_STATE: EmptyStateProps = {
  icon: 'funnel-outline',
  title: 'No record matches',
  message: 'Choose another type or vineyard.',
};

export function RegisterScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const { data: vineyards = [] } = useVineyards();
  const noVineyardsState = useNoVineyardsState();
  const [selectedType, setSelectedType] = useState<OperationType | ''>('');
  const [selectedVineyardId, setSelectedVineyardId] = useState('');
  const type = selectedType || undefined;
  const vineyardId = vineyards.find(({ id }) => id === selectedVineyardId)?.id;
  const { operations, query } = useRegister({ type, vineyard_id: vineyardId });

  function canEditOperation(operation: Operation): boolean {
    const vineyard = vineyards.find(({ id }) => id === operation.vineyard_id);
    return vineyard !== undefined && canEditRecord(vineyard.caller_role, operation, user.id);
  }

  return (
    <TabScreen title="Register">
      <QueryList
        query={query}
        items={operations}
        renderItem={(operation) => (
          <OperationCard operation={operation} canEdit={canEditOperation(operation)} />
        )}
        emptyState={
          noVineyardsState ?? (type || vineyardId ? NO_MATCH_STATE : EMPTY_REGISTER_STATE)
        }
        header={
          <>
            {user.role !== 'org_manager' && vineyards.length > 0 && (
              <Button
                icon="add-outline"
                label="Add operation"
                onPress={() => navigation.navigate('OperationEditor', { vineyardId, type })}
              />
            )}
            <Row gap="md">
              <Column isFlexible>
                <Button
                  variant="secondary"
                  icon="flask-outline"
                  label="Products"
                  onPress={() => navigation.navigate('ProductSearch')}
                />
              </Column>
              <Column isFlexible>
                <Button
                  variant="secondary"
                  icon="download-outline"
                  label="Export"
                  onPress={() => navigation.navigate('Export', { vineyardId })}
                />
              </Column>
            </Row>
            {vineyards.length > 1 && (
              <Select
                label="Filter by vineyard"
                options={[ALL_VINEYARDS_OPTION, ...createVineyardOptions(vineyards)]}
                value={vineyardId ?? ''}
                onChange={setSelectedVineyardId}
              />
            )}
            {vineyards.length > 0 && (
              <ChipFilter
                label="Filter by type"
                options={TYPE_OPTIONS}
                value={selectedType}
                onChange={setSelectedType}
              />
            )}
          </>
        }
      />
    </TabScreen>
  );
}
