import { useNavigation } from '@react-navigation/native';
import { formatAdvice, formatPassNotes } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/rows';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import { palette, tones } from '../../theme';
import { useDashboard } from './dashboardContext';

function preventUnitWrapping(text: string): string {
  return text.replace(/(\d) (?=°|mm\b)/g, '$1\u00a0');
}

export function VerdictCard(): ReactNode {
  const navigation = useNavigation();
  const { vineyard, verdict, context, canLog } = useDashboard();
  const { tone, icon } = VERDICT_STYLES[verdict.kind];
  const advice = formatAdvice(verdict.reason, context);
  const { disease } = verdict;
  const targets = [...new Set([disease, ...verdict.targets])];
  return (
    <Card tone={tone}>
      <IconLine icon={icon} variant="title" color={tones[tone].text} text={advice.headline} />
      <AppText>{preventUnitWrapping(advice.detail)}</AppText>
      {advice.window !== undefined && (
        <IconLine
          icon="time-outline"
          variant="label"
          color={palette.foregroundMuted}
          text={advice.window}
        />
      )}
      {formatPassNotes(verdict).map((note) => (
        <IconLine
          key={note}
          icon="flask-outline"
          variant="label"
          color={palette.foregroundMuted}
          text={note}
        />
      ))}
      {canLog && verdict.kind === 'spray' && (
        <Button
          label="Log a spray"
          onPress={() =>
            navigation.navigate('OperationEditor', { vineyardId: vineyard.id, targets })
          }
        />
      )}
      {canLog && verdict.kind === 'scout' && (
        <Button
          label="Record what you see"
          onPress={() =>
            navigation.navigate('ObservationEditor', {
              vineyardId: vineyard.id,
              kind: 'symptoms',
              disease,
            })
          }
        />
      )}
    </Card>
  );
}
