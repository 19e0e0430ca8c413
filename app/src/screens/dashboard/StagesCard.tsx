import {
  formatDayAndMonth,
  formatStage,
  type PhenologyResult,
  type StageDate,
} from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { palette } from '../../theme';

const MAIN_STAGES = [9, 13, 57, 65, 71, 79, 81, 89];

const BASIS_LABELS: Record<StageDate['basis'], string> = {
  observed: 'Seen in the field, reached',
  modelled: 'Reached',
  forecast: 'Forecast for',
  approximate: 'Expected around',
};

export function StagesCard({
  phenology: { stages, value: currentBbch, reason },
}: {
  phenology: PhenologyResult;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const highlightedStages = [...MAIN_STAGES, currentBbch, reason.next_stage?.bbch];
  return (
    <Card title="This season’s stages">
      {stages
        .filter(({ bbch }) => isExpanded || highlightedStages.includes(bbch))
        .map(({ bbch, date, basis }) => (
          <Row key={bbch} gap="md">
            <Icon
              name={bbch <= currentBbch ? 'checkmark-circle' : 'ellipse-outline'}
              size="card"
              color={bbch <= currentBbch ? palette.brandStrong : palette.inputOutline}
            />
            <Column isFlexible>
              <AppText variant="label">
                {formatStage(bbch)}
                {bbch === currentBbch && ' · now'}
              </AppText>
              <AppText variant="secondary">
                {BASIS_LABELS[basis]} {formatDayAndMonth(date)}
              </AppText>
            </Column>
          </Row>
        ))}
      <Button
        variant="text"
        label={isExpanded ? 'Show the main stages' : 'Show every stage'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  );
}
