import { useNavigation } from '@react-navigation/native';
import {
  formatCount,
  formatRelativeTime,
  isDataStale,
  joinParts,
  type ModelName,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { WeatherCreditLinks } from '../../components/ExternalLink';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { LinkRow } from '../../components/rows';
import { ScrollContent } from '../../components/ScrollContent';
import { CacheNotice } from '../../components/states';
import { useQueueEntries } from '../../queue/queueContext';
import { useDashboard } from './dashboardContext';

/** The frame of a dashboard page: notices about its data above, and its sources below. */
export function DashboardPage({
  models,
  children,
}: {
  models: readonly ModelName[];
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const { vineyard, outputs, query, context } = useDashboard();
  const pendingCount = useQueueEntries().filter(
    ({ operation }) => operation.vineyard_id === vineyard.id,
  ).length;
  const dataAsOf = outputs.data_as_of ?? vineyard.created_at;
  const dataAge = formatRelativeTime(dataAsOf, context);
  const usesLeafWetness = models.includes('downy');
  return (
    <ScrollContent>
      <CacheNotice
        query={query}
        timestamps={[{ data_as_of: dataAsOf, time_zone: vineyard.time_zone }]}
      />
      {isDataStale(dataAsOf, context.nowMs) && (
        <Notice
          tone="warning"
          message={`These figures rest on the forecast of ${dataAge}. Do not rely on them.`}
        />
      )}
      {pendingCount > 0 && (
        <Notice
          tone="info"
          icon="cloud-upload-outline"
          message={`Not counted yet: ${formatCount(pendingCount, 'record')} waiting in the Register.`}
        />
      )}
      {children}
      <Card>
        <LinkRow
          icon="school-outline"
          title="How this is worked out"
          subtitle="Sources and limits"
          onPress={() => navigation.navigate('ModelNotes', { models: [...models] })}
        />
      </Card>
      <Column>
        <AppText variant="secondary" isCentred>
          {joinParts(
            [
              `Data as of ${dataAge}`,
              usesLeafWetness && outputs.leaf_wetness_estimated && 'leaf wetness estimated',
            ],
            ' · ',
          )}
        </AppText>
        <Row gap="md" justify="center" canWrap>
          <WeatherCreditLinks />
        </Row>
      </Column>
    </ScrollContent>
  );
}
