import type { VerdictKind, Vineyard } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import { palette, space, tones } from '../../theme';

function CountTile({
  kind,
  label,
  count,
}: {
  kind: VerdictKind;
  label: string;
  count: number | null;
}): ReactNode {
  const tone = count ? VERDICT_STYLES[kind].tone : 'unknown';
  return (
    <Card tone={tone} style={styles.tile}>
      <Row gap="xs">
        <Column isFlexible>
          <AppText variant="screenTitle" color={tones[tone].text}>
            {count ?? '?'}
          </AppText>
          <AppText variant="label" color={palette.foregroundMuted}>
            {label}
          </AppText>
        </Column>
        <IconCircle icon={VERDICT_STYLES[kind].icon} tone={tone} />
      </Row>
    </Card>
  );
}

export function VerdictSummary({ vineyards }: { vineyards: Vineyard[] }): ReactNode {
  const kinds = vineyards.map(({ verdict }) => verdict?.kind ?? 'unknown');
  // With any verdict unknown, a count of 0 would read as all clear.
  function countVineyards(kind: VerdictKind): number | null {
    const count = kinds.filter((other) => other === kind).length;
    return count === 0 && kinds.includes('unknown') ? null : count;
  }
  return (
    <Row gap="md" align="stretch">
      <CountTile kind="spray" label="To spray" count={countVineyards('spray')} />
      <CountTile kind="scout" label="To scout" count={countVineyards('scout')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingVertical: space.md },
});
