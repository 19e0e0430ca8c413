import {
  EXPORT_MIME_TYPES,
  formatExportName,
  formatFullDate,
  getExportFileName,
  type ExportFormat,
  type ExportJob,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useAction } from '../../api/useAction';
import { AppText } from '../../components/AppText';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/rows';
import { useExportState, useStartExport } from '../../exports/exportState';
import { useServices } from '../../services';

function JobCard({
  job,
  badge,
  children,
}: {
  job: ExportJob;
  badge: BadgeProps;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <ListRow
        title={formatExportName(job)}
        subtitle={`${formatFullDate(job.from)} to ${formatFullDate(job.to)}`}
        badge={<Badge {...badge} />}
      />
      {children}
    </Card>
  );
}

/** The current job and the saved file of `format`, where they exist. */
export function ExportStatusCards({ format }: { format: ExportFormat }): ReactNode {
  const { exportFiles } = useServices().device;
  const { currentJob, savedJob } = useExportState(format);
  const startExport = useStartExport();
  const { runAction } = useAction();
  return (
    <>
      {currentJob?.state === 'failed' && (
        <JobCard job={currentJob} badge={{ tone: 'critical', label: 'Failed' }}>
          <AppText variant="secondary">{currentJob.failure}</AppText>
          <Button
            variant="secondary"
            icon="refresh-outline"
            label="Retry the export"
            onPress={() => runAction(() => startExport(currentJob))}
          />
        </JobCard>
      )}
      {currentJob && currentJob.state !== 'failed' && (
        <JobCard
          job={currentJob}
          badge={{ tone: 'info', label: 'Preparing', icon: 'hourglass-outline' }}
        >
          <AppText variant="secondary">
            You can leave this screen. Rowrose tells you when it is ready.
          </AppText>
        </JobCard>
      )}
      {savedJob && (
        <JobCard job={savedJob} badge={{ tone: 'low', label: 'Ready' }}>
          <Button
            variant="secondary"
            icon="share-outline"
            label="Open or share"
            onPress={() =>
              runAction(() =>
                exportFiles.shareFile(getExportFileName(savedJob), EXPORT_MIME_TYPES[format]),
              )
            }
          />
        </JobCard>
      )}
    </>
  );
}
