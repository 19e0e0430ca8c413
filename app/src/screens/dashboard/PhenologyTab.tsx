import { useNavigation } from '@react-navigation/native';
import {
  formatAdvice,
  formatCount,
  formatQuantity,
  formatSugar,
  getStageName,
  type Calibration,
  type PhenologyResult,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { createQuantitySeries } from '../../components/charts/chartSeries';
import { DayChart } from '../../components/charts/DayChart';
import { Gauge } from '../../components/charts/Gauge';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { FactRow } from '../../components/rows';
import { palette, tones } from '../../theme';
import { useDashboard } from './dashboardContext';
import { DashboardPage } from './DashboardPage';
import { StagesCard } from './StagesCard';

const CALIBRATION_TEXTS: Record<Calibration, string> = {
  three_stages:
    'Budburst, flowering and veraison are all calibrated on field records of this variety.',
  partial:
    'Some stages are calibrated on field records of this variety. The others are those of an average variety.',
  budburst_only:
    'Only budburst is calibrated, from one season. Later stages are those of an average variety.',
  estimated:
    'There are no field records for this variety, so its stages are those of an average variety.',
};

function WarmthChart({ series }: Pick<PhenologyResult, 'series'>): ReactNode {
  const { context } = useDashboard();
  const { units } = context;
  return (
    <DayChart
      label="Temperature and growing degree-days"
      dates={series.map(({ date }) => date)}
      context={context}
      seriesList={[
        createQuantitySeries(
          {
            title: 'Mean',
            kind: 'line',
            height: 44,
            color: palette.iconAccent,
            values: series.map(({ mean_temp_c }) => mean_temp_c),
          },
          'celsius',
          units,
        ),
        createQuantitySeries(
          {
            title: 'Season’s total',
            kind: 'area',
            height: 56,
            color: palette.brand,
            values: series.map(({ gdd }) => gdd),
          },
          'degree_days',
          units,
        ),
      ]}
      describeDay={(dayIndex) => {
        const { mean_temp_c, gdd, bbch } = series[dayIndex];
        return `${formatQuantity(mean_temp_c, 'celsius', units)}, total ${formatQuantity(gdd, 'degree_days', units)}, ${getStageName(bbch).toLowerCase()}`;
      }}
    />
  );
}

export function PhenologyTab(): ReactNode {
  const navigation = useNavigation();
  const { vineyard, outputs, context, canLog } = useDashboard();
  const phenology = outputs.items.find((item) => item.model === 'phenology');
  if (!phenology) return null;
  const advice = formatAdvice(phenology.reason, context);
  return (
    <DashboardPage models={['phenology']}>
      <Card tone="low">
        <Row gap="md" justify="space-between">
          <AppText variant="title" color={tones.low.text}>
            {advice.headline}
          </AppText>
          <Gauge
            value={phenology.progress}
            tone="low"
            width={92}
            label="Progress to ripeness"
            text={`${Math.round(100 * phenology.progress)}%`}
          />
        </Row>
        <AppText>{advice.detail}</AppText>
        {canLog && (
          <Button
            variant="secondary"
            label="I see another stage"
            onPress={() =>
              navigation.navigate('ObservationEditor', { vineyardId: vineyard.id, kind: 'stage' })
            }
          />
        )}
      </Card>
      {phenology.estimated_day_count > 0 && (
        <Notice
          tone="info"
          message={`Weather is missing for ${formatCount(phenology.estimated_day_count, 'day')} of this season, so estimated temperatures fill the gap.`}
        />
      )}
      <Card title="Warmth">
        <WarmthChart series={phenology.series} />
      </Card>
      <StagesCard phenology={phenology} />
      <Card title={`How well we know ${vineyard.variety_name}`}>
        <AppText variant="secondary">
          {CALIBRATION_TEXTS[phenology.calibration]} The site matters more than the variety, so log
          the stage that you see.
        </AppText>
        <FactRow label="Sugar estimate" value={formatSugar(phenology.sugar)} />
      </Card>
    </DashboardPage>
  );
}
