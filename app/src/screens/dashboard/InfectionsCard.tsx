import {
  capitalizeText,
  formatDayAndMonth,
  formatInfectionWeather,
  formatRelativeDay,
  formatRelativeTime,
  isPast,
  joinParts,
  type DiseaseResult,
  type Infection,
  type TimeContext,
} from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Divider } from '../../components/layout';
import { ListRow } from '../../components/rows';
import { useDashboard } from './dashboardContext';
import { mergeConsecutiveInfections } from './infectionGroups';

const COLLAPSED_FORECAST_COUNT = 2;
const COLLAPSED_PAST_COUNT = 3;

function formatRange(firstText: string, lastText: string): string {
  return firstText === lastText ? firstText : `${firstText} to ${lastText}`;
}

function formatDays({ start, end }: Infection, context: TimeContext): string {
  const lastInstant = new Date(Date.parse(end) - 1).toISOString();
  return formatRange(formatRelativeDay(start, context), formatRelativeDay(lastInstant, context));
}

function describeProtection(
  { protection, product_name, needs_cover }: Infection,
  isForecast: boolean,
): string {
  const descriptions: Record<Infection['protection'], string> = {
    protected: `Protected by ${product_name}`,
    outlasted: `${isForecast ? 'May outlast' : 'Outlasts'} the cover of ${product_name}`,
    sprayed_in_time: 'Sprayed in time',
    unprotected: needs_cover ? 'Unprotected' : 'Unprotected, no spray advised',
    no_record: 'No spray record',
  };
  return joinParts([isForecast && 'Forecast', descriptions[protection]], ' · ');
}

function InfectionRow({
  infection,
  isDaily,
}: {
  infection: Infection;
  isDaily: boolean;
}): ReactNode {
  const { context } = useDashboard();
  const isCovered =
    infection.protection === 'protected' || infection.protection === 'sprayed_in_time';
  const symptomDates = formatRange(
    formatDayAndMonth(infection.symptoms_from),
    formatDayAndMonth(infection.symptoms_to),
  );
  return (
    <ListRow
      icon={isCovered ? 'shield-checkmark-outline' : 'shield-outline'}
      title={capitalizeText(
        isDaily ? formatDays(infection, context) : formatRelativeTime(infection.start, context),
      )}
      badge={<Badge tone={infection.level} />}
    >
      <AppText variant="label">
        {describeProtection(infection, !isPast(infection.start, context))}
      </AppText>
      <AppText variant="secondary">
        {capitalizeText(formatInfectionWeather(infection, context.units))}
      </AppText>
      {!isCovered && <AppText variant="secondary">Symptoms due {symptomDates}</AppText>}
    </ListRow>
  );
}

export function InfectionsCard({ result }: { result: DiseaseResult }): ReactNode {
  const { context } = useDashboard();
  const [isExpanded, setIsExpanded] = useState(false);
  const infections = mergeConsecutiveInfections(result.infections, context.nowMs);
  const nearestInfections = [
    ...infections.filter(({ start }) => !isPast(start, context)).slice(-COLLAPSED_FORECAST_COUNT),
    ...infections.filter(({ start }) => isPast(start, context)).slice(0, COLLAPSED_PAST_COUNT),
  ];
  const emptyText =
    result.level === 'unknown'
      ? 'None found, but the weather data is incomplete.'
      : 'None in the last three weeks, and none in the forecast.';
  return (
    <Card title="Infections">
      {infections.length === 0 && <AppText variant="secondary">{emptyText}</AppText>}
      {(isExpanded ? infections : nearestInfections).map((infection, index) => (
        <Column key={infection.start} gap="sm">
          {index > 0 && <Divider />}
          <InfectionRow infection={infection} isDaily={result.model === 'powdery'} />
        </Column>
      ))}
      {infections.length > nearestInfections.length && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${infections.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
