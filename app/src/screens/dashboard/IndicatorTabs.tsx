import { useNavigation } from '@react-navigation/native';
import {
  ABIOTIC_MODELS,
  formatAdvice,
  formatQuantity,
  INSECT_MODELS,
  MODEL_LABELS,
  type IndicatorModel,
  type IndicatorResult,
  type MetricUnit,
  type OperationType,
  type ReasonOf,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  createQuantitySeries,
  createRiskSeries,
  formatDayRisk,
} from '../../components/charts/chartSeries';
import { DayChart } from '../../components/charts/DayChart';
import { Gauge } from '../../components/charts/Gauge';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { Column, Row } from '../../components/layout';
import { FactRow } from '../../components/rows';
import { palette, tones } from '../../theme';
import { createOptions } from '../../utils/collections';
import { useDashboard } from './dashboardContext';
import { DashboardPage } from './DashboardPage';
import { ModelTiles, useSelectedResult } from './ModelTiles';

interface IndicatorDisplay {
  /** The name and unit of the series' `measure`. */
  measure: string;
  unit: MetricUnit;
  /** The model rests on our own estimates. */
  isProvisional: boolean;
  /** The operation that changes the model. */
  action?: { label: string; type: OperationType; targets?: string[] };
}

function createInsectDisplay(insect: IndicatorModel): IndicatorDisplay {
  return {
    measure: 'Warmth',
    unit: 'degree_days',
    isProvisional: true,
    action: { label: 'Log an insecticide', type: 'spray', targets: [insect] },
  };
}

const DISPLAYS: Record<IndicatorModel, IndicatorDisplay> = {
  moth: createInsectDisplay('moth'),
  mealybug: createInsectDisplay('mealybug'),
  leafhopper: createInsectDisplay('leafhopper'),
  frost: { measure: 'Lowest', unit: 'celsius', isProvisional: false },
  heat: { measure: 'Highest', unit: 'celsius', isProvisional: true },
  water: {
    measure: 'Soil water used',
    unit: 'mm',
    isProvisional: true,
    action: { label: 'Log irrigation', type: 'irrigation' },
  },
  nutrients: {
    measure: 'Nitrogen logged',
    unit: 'kg_ha',
    isProvisional: true,
    action: { label: 'Log fertilising', type: 'fertilising' },
  },
  weeds: {
    measure: 'Weed growth',
    unit: 'degree_days',
    isProvisional: true,
    action: { label: 'Log weeding', type: 'weeding' },
  },
};

const NUTRIENTS = createOptions({ n: 'Nitrogen', p: 'Phosphorus', k: 'Potassium' });

function AdviceCard({ result }: { result: IndicatorResult }): ReactNode {
  const navigation = useNavigation();
  const { vineyard, context, canLog } = useDashboard();
  const { action, isProvisional } = DISPLAYS[result.model];
  const advice = formatAdvice(result.reason, context);
  return (
    <Card tone={result.level}>
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <AppText variant="title" color={tones[result.level].text}>
            {advice.headline}
          </AppText>
          <Row gap="xs" canWrap>
            <Badge tone={result.level} />
            {isProvisional && <Badge tone="unknown" label="Provisional" icon="flask-outline" />}
          </Row>
        </Column>
        <Gauge
          value={result.value}
          tone={result.level}
          width={84}
          label={`${MODEL_LABELS[result.model]} risk`}
        />
      </Row>
      <AppText>{advice.detail}</AppText>
      {canLog && action && (
        <Button
          variant="secondary"
          label={action.label}
          onPress={() =>
            navigation.navigate('OperationEditor', {
              vineyardId: vineyard.id,
              type: action.type,
              targets: action.targets,
            })
          }
        />
      )}
    </Card>
  );
}

function ChartCard({ result: { model, series } }: { result: IndicatorResult }): ReactNode {
  const { context } = useDashboard();
  const { measure, unit } = DISPLAYS[model];
  const measureSeries = createQuantitySeries(
    {
      title: measure,
      kind: 'line',
      height: 56,
      color: palette.iconAccent,
      values: series.map((day) => day.measure),
    },
    unit,
    context.units,
  );
  function describeDay(dayIndex: number): string {
    const day = series[dayIndex];
    return `${measure.toLowerCase()} ${day.measure === null ? 'unknown' : formatQuantity(day.measure, unit, context.units, 1)}, ${formatDayRisk(day)}`;
  }
  return (
    <Card title={MODEL_LABELS[model]}>
      <DayChart
        label={`${MODEL_LABELS[model]} chart`}
        dates={series.map(({ date }) => date)}
        seriesList={[measureSeries, createRiskSeries(series)]}
        context={context}
        describeDay={describeDay}
      />
    </Card>
  );
}

function NutrientBalanceCard({
  reason: { need_kg_ha, supplied_kg_ha },
}: {
  reason: ReasonOf<'nutrients'>;
}): ReactNode {
  const { units } = useDashboard().context;
  const formatAmount = (amountKgHa: number): string =>
    formatQuantity(amountKgHa, 'kg_ha', units, 1);
  return (
    <Card title="Logged against what the crop removes">
      {NUTRIENTS.map(({ value: nutrient, label }) => (
        <Column key={nutrient} gap="xs">
          <FactRow
            label={label}
            value={`${formatAmount(supplied_kg_ha[nutrient])} of ${formatAmount(need_kg_ha[nutrient])}`}
          />
          <ProgressBar
            label={label}
            fraction={supplied_kg_ha[nutrient] / need_kg_ha[nutrient] || 0}
            tone="low"
          />
        </Column>
      ))}
    </Card>
  );
}

function IndicatorTab({ models }: { models: readonly IndicatorModel[] }): ReactNode {
  const { items } = useDashboard().outputs;
  const results = items.filter((item) =>
    models.some((model) => model === item.model),
  ) as IndicatorResult[];
  const highestRisk = results.reduce((highest, result) =>
    result.value > highest.value ? result : highest,
  );
  const selected = useSelectedResult(results, highestRisk.model);
  return (
    <DashboardPage models={models}>
      {results.length > 1 && <ModelTiles results={results} selected={selected} />}
      <AdviceCard result={selected} />
      {selected.reason.code === 'nutrients' && <NutrientBalanceCard reason={selected.reason} />}
      <ChartCard result={selected} />
    </DashboardPage>
  );
}

export const InsectsTab = (): ReactNode => <IndicatorTab models={INSECT_MODELS} />;
export const AbioticTab = (): ReactNode => <IndicatorTab models={ABIOTIC_MODELS} />;
export const NutrientsTab = (): ReactNode => <IndicatorTab models={['nutrients']} />;
export const WeedsTab = (): ReactNode => <IndicatorTab models={['weeds']} />;
