import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import {
  MODEL_LABELS,
  type AlarmModel,
  type DiseaseResult,
  type IndicatorResult,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { TONE_LABELS } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Gauge } from '../../components/charts/Gauge';
import { Icon, TONE_ICONS } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import type { DashboardTabParams } from '../../navigation/routes';
import { palette, space, tones } from '../../theme';

type RiskResult = DiseaseResult | IndicatorResult;

/** The selection is a route parameter, so that an alarm or a notification can set it. */
export function useSelectedResult<Result extends RiskResult>(
  results: Result[],
  defaultModel: AlarmModel,
): Result {
  const model = useRoute<RouteProp<DashboardTabParams>>().params?.model;
  return (
    results.find((result) => result.model === model) ??
    results.find((result) => result.model === defaultModel) ??
    results[0]
  );
}

function describeCover(result: RiskResult): string | null {
  if (result.coverage === undefined) return null;
  if ('partial_area' in result && result.partial_area) return 'Part covered';
  const coverageText = result.coverage.toFixed(2);
  return Number(coverageText) > 0 ? `Cover ${coverageText}` : 'No cover';
}

function ModelTile({ result, isSelected }: { result: RiskResult; isSelected: boolean }): ReactNode {
  const navigation = useNavigation<NavigationProp<DashboardTabParams>>();
  const { model, level, value } = result;
  const coverText = describeCover(result);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={styles.tile}
      onPress={() => navigation.setParams({ model })}
    >
      <Card tone={level} style={[styles.card, isSelected && styles.selected]}>
        <AppText variant="label">{MODEL_LABELS[model]}</AppText>
        <Row justify="space-between" align="flex-end" canWrap style={styles.figures}>
          <Column>
            <Row gap="xs">
              <Icon name={TONE_ICONS[level]} size="inline" color={tones[level].text} />
              <AppText variant="captionStrong" color={tones[level].text}>
                {level === 'low' && result.reason.code === 'at_rest'
                  ? 'At rest'
                  : TONE_LABELS[level]}
              </AppText>
            </Row>
            {coverText !== null && <AppText variant="caption">{coverText}</AppText>}
          </Column>
          <Gauge value={value} tone={level} width={56} label="Risk" />
        </Row>
      </Card>
    </Touchable>
  );
}

export function ModelTiles({
  results,
  selected,
}: {
  results: RiskResult[];
  selected: RiskResult;
}): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Model" align="stretch" canWrap>
      {results.map((result) => (
        <ModelTile
          key={result.model}
          result={result}
          isSelected={result.model === selected.model}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '45%', flexGrow: 1 },
  card: { flexGrow: 1, gap: space.xs, padding: space.md, borderWidth: 2 },
  selected: { borderColor: palette.brandStrong },
  figures: { gap: 0 },
});
