import { useNavigation } from '@react-navigation/native';
import { formatCount, formatQuantity } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useLots } from '../../api/collaborationQueries';
import { useUser } from '../../auth/SessionProvider';
import { IconCircle } from '../../components/Avatar';
import { Button, type ButtonAction } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryList } from '../../components/QueryList';
import { LinkRow } from '../../components/rows';
import type { BoardSectionProps } from './boardSection';

export function LotList({ season, header }: BoardSectionProps): ReactNode {
  const navigation = useNavigation();
  const { units } = useUser();
  const query = useLots(season);
  const action: ButtonAction = {
    label: 'Build a lot',
    icon: 'add-outline',
    onPress: () => navigation.navigate('LotEditor', { season }),
  };
  return (
    <QueryList
      query={query}
      items={query.data}
      header={header}
      renderItem={(lot) => (
        <Card>
          <LinkRow
            leading={<IconCircle icon="layers-outline" />}
            title={lot.name}
            subtitle={`${formatCount(lot.vineyard_ids.length, 'vineyard')} · ${formatQuantity(lot.area_ha, 'ha', units)}`}
            onPress={() => navigation.navigate('LotEditor', { season, lot })}
          />
        </Card>
      )}
      emptyState={{
        icon: 'layers-outline',
        title: `No lots for ${season}`,
        message: 'Group vineyards of one variety and ripeness, to pick and deliver together.',
        action,
      }}
      footer={<Button {...action} />}
    />
  );
}
