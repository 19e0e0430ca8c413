import { EXPORT_KIND_LABELS, exportInputSchema, formatCount } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useVineyards } from '../../api/vineyardQueries';
import { ChoiceField, DateTimeField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useSubmitForm } from '../../components/forms/useSubmitForm';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { useStartExport } from '../../exports/exportState';
import type { StackProps } from '../../navigation/routes';
import { useQueueEntries } from '../../queue/queueContext';
import { createOptions } from '../../utils/collections';
import { useCurrentSeason } from '../../utils/useCurrentSeason';
import { ALL_VINEYARDS_OPTION, createVineyardOptions } from '../../utils/vineyardOptions';
import { ExportStatusCards } from './ExportStatusCards';

const EARLIEST_RECORD_DATE = '1900-01-01';
const FORMAT_OPTIONS = createOptions({ csv: 'CSV', pdf: 'PDF' });

export function ExportScreen({ route: { params } }: StackProps<'Export'>): ReactNode {
  const { data: vineyards = [] } = useVineyards();
  const pendingCount = useQueueEntries().length;
  const startExport = useStartExport();
  const { startDate, today } = useCurrentSeason();
  const from = params?.isAllTime ? EARLIEST_RECORD_DATE : startDate;
  const form = useSubmitForm(
    { kind: 'register', format: 'csv', from, to: today, vineyard_id: params?.vineyardId ?? '' },
    (values, parser) =>
      startExport(
        parser.validateInput(exportInputSchema, {
          ...values,
          vineyard_id: values.vineyard_id || null,
        }),
      ),
  );
  return (
    <StackScreen title="Export" subtitle="The latest file of each format stays on this phone">
      <FormBody form={form} submitLabel="Start export">
        <ExportStatusCards format="csv" />
        <ExportStatusCards format="pdf" />
        {pendingCount > 0 && (
          <Notice
            tone="warning"
            message={`The file will lack ${formatCount(pendingCount, 'unsent record')} on this phone.`}
          />
        )}
        <ChoiceField
          name="kind"
          label="Contents"
          control="segments"
          options={createOptions(EXPORT_KIND_LABELS)}
          hint="The register holds every operation. The report holds stages, alarms and treatments."
        />
        <ChoiceField
          name="format"
          label="Format"
          control="segments"
          options={FORMAT_OPTIONS}
          hint="CSV is the machine-readable record, always in metric units."
        />
        <ChoiceField
          name="vineyard_id"
          label="Vineyard"
          options={[ALL_VINEYARDS_OPTION, ...createVineyardOptions(vineyards)]}
        />
        <DateTimeField name="from" label="From" />
        <DateTimeField name="to" label="To" />
      </FormBody>
    </StackScreen>
  );
}
