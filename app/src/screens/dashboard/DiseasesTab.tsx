import { useNavigation } from '@react-navigation/native';
import { DISEASES, formatAdvice, MODEL_LABELS, type DiseaseResult } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { IconLine, LinkRow } from '../../components/rows';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import { tones } from '../../theme';
import { OBSERVATION_KINDS } from '../observations/observationKinds';
import { useDashboard } from './dashboardContext';
import { DashboardPage } from './DashboardPage';
import { DiseaseTimeline } from './DiseaseTimeline';
import { InfectionsCard } from './InfectionsCard';
import { ModelTiles, useSelectedResult } from './ModelTiles';
import { VerdictCard } from './VerdictCard';
import { VisitsCard } from './VisitsCard';

function DiseaseCard({ result }: { result: DiseaseResult }): ReactNode {
  const { verdict, context } = useDashboard();
  const { tone, icon } = VERDICT_STYLES[result.verdict.kind];
  const advice = formatAdvice(result.reason, context);
  const isRepeatedFromVerdict = advice.detail === formatAdvice(verdict.reason, context).detail;
  return (
    <Card title={MODEL_LABELS[result.model]}>
      {!isRepeatedFromVerdict && (
        <>
          <IconLine
            icon={icon}
            variant="bodyStrong"
            color={tones[tone].text}
            text={advice.headline}
          />
          <AppText variant="secondary">{advice.detail}</AppText>
        </>
      )}
      <DiseaseTimeline result={result} />
    </Card>
  );
}

function ObservationsCard(): ReactNode {
  const navigation = useNavigation();
  const { vineyard, canLog } = useDashboard();
  const vineyardId = vineyard.id;
  const kinds = canLog ? (['stage', 'rain', 'symptoms'] as const) : [];
  return (
    <Card title={canLog ? 'Tell the model what you see' : undefined}>
      {kinds.map((kind) => (
        <LinkRow
          key={kind}
          {...OBSERVATION_KINDS[kind]}
          onPress={() => navigation.navigate('ObservationEditor', { vineyardId, kind })}
        />
      ))}
      <LinkRow
        icon="list-outline"
        title="Past observations"
        onPress={() => navigation.navigate('Observations', { vineyardId })}
      />
    </Card>
  );
}

export function DiseasesTab(): ReactNode {
  const navigation = useNavigation();
  const { vineyard, outputs, verdict, context, canLog } = useDashboard();
  const vineyardId = vineyard.id;
  const results = outputs.items.filter((item) => 'infections' in item);
  const coverage = outputs.items.find((item) => item.model === 'coverage');
  const selected = useSelectedResult(results, verdict.disease);
  const lacksSprayRecord =
    coverage?.series.length === 0 &&
    results.some(({ infections }) =>
      infections.some(({ protection }) => protection === 'no_record'),
    );

  return (
    <DashboardPage models={[...DISEASES, 'coverage']}>
      <VerdictCard />
      {canLog && lacksSprayRecord && (
        <Notice
          tone="info"
          message="Sprayed before you added this vineyard? Log your last spray to correct the advice."
          action={{
            label: 'Log it',
            onPress: () =>
              navigation.navigate('OperationEditor', {
                vineyardId,
                targets: [...DISEASES],
                isBackdated: true,
              }),
          }}
        />
      )}
      <ModelTiles results={results} selected={selected} />
      <DiseaseCard result={selected} />
      <InfectionsCard key={selected.model} result={selected} />
      <Card>
        <LinkRow
          icon="shield-checkmark-outline"
          title="Treatment coverage"
          subtitle={coverage && formatAdvice(coverage.reason, context).headline}
          onPress={() => navigation.navigate('Coverage', { vineyardId })}
        />
        {canLog && verdict.kind !== 'spray' && (
          <LinkRow
            icon="water-outline"
            title="Log a spray"
            onPress={() =>
              navigation.navigate('OperationEditor', { vineyardId, targets: [selected.model] })
            }
          />
        )}
      </Card>
      <ObservationsCard />
      <VisitsCard />
    </DashboardPage>
  );
}
