import { useNavigation } from '@react-navigation/native';
import { DISEASES, formatAdviceText } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useVineyard } from '../../api/vineyardQueries';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { EmptyState } from '../../components/states';
import type { StackProps } from '../../navigation/routes';
import { useDashboard } from '../dashboard/dashboardContext';
import { DashboardLoader } from '../dashboard/DashboardLoader';
import { DashboardPage } from '../dashboard/DashboardPage';
import { TreatmentCard } from './TreatmentCard';

function TreatmentCurves(): ReactNode {
  const navigation = useNavigation();
  const { vineyard, outputs, context, canLog } = useDashboard();
  const coverage = outputs.items.find((item) => item.model === 'coverage');
  if (!coverage?.series.length) {
    const logAction = {
      label: 'Log a spray',
      onPress: () =>
        navigation.navigate('OperationEditor', { vineyardId: vineyard.id, targets: [...DISEASES] }),
    };
    return (
      <EmptyState
        icon="shield-outline"
        title="No recent treatment"
        message="Each logged spray gets a curve here that shows how much protection is left."
        action={canLog ? logAction : undefined}
      />
    );
  }
  return (
    <>
      <Notice
        tone={coverage.reason.code === 'coverage_partial' ? 'warning' : 'info'}
        message={formatAdviceText(coverage.reason, context)}
      />
      {coverage.series.map((curve, index) => (
        <TreatmentCard key={`${curve.operation_id} ${index}`} curve={curve} />
      ))}
    </>
  );
}

export function CoverageScreen({ route }: StackProps<'Coverage'>): ReactNode {
  const vineyard = useVineyard(route.params.vineyardId);
  return (
    <StackScreen title="Treatment coverage" subtitle={vineyard?.name}>
      <DashboardLoader vineyardId={route.params.vineyardId}>
        <DashboardPage models={['coverage']}>
          <TreatmentCurves />
        </DashboardPage>
      </DashboardLoader>
    </StackScreen>
  );
}
