import { z } from 'zod';
import { dateSchema, timestampSchema, uuidSchema } from './primitives.ts';

const exportKindSchema = z.enum(['register', 'report'], 'Choose the register or the report.');
export type ExportKind = z.infer<typeof exportKindSchema>;

export const EXPORT_KIND_LABELS: Record<ExportKind, string> = {
  register: 'Crop register',
  report: 'Season report',
};

const exportFormatSchema = z.enum(['csv', 'pdf'], 'Choose CSV or PDF.');
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  pdf: 'application/pdf',
};

const exportFieldsSchema = z.object({
  kind: exportKindSchema,
  format: exportFormatSchema,
  from: dateSchema,
  to: dateSchema,
  /** Null exports every vineyard that the caller can read. */
  vineyard_id: uuidSchema.nullable().default(null),
});

export const exportInputSchema = exportFieldsSchema.refine(({ from, to }) => from <= to, {
  path: ['to'],
  error: 'The end date cannot be before the start date.',
});
export type ExportInput = z.input<typeof exportInputSchema>;

export const exportJobSchema = exportFieldsSchema.extend({
  id: uuidSchema,
  user_id: uuidSchema,
  state: z.enum(['queued', 'running', 'done', 'failed']),
  /** The API path of the file, once `state` is `done`. */
  file_path: z.string().nullable(),
  /** The user-facing cause, once `state` is `failed`. */
  failure: z.string().nullable(),
  created_at: timestampSchema,
});
export type ExportJob = z.infer<typeof exportJobSchema>;

export function getExportFileName({ kind, from, to, format }: ExportJob): string {
  return `rowrose-${kind}-${from}-to-${to}.${format}`;
}

/** `Crop register (CSV)` */
export function formatExportName({ kind, format }: ExportJob): string {
  return `${EXPORT_KIND_LABELS[kind]} (${format.toUpperCase()})`;
}

/** The text of the notification for a job that is done or has failed. */
export function formatExportNotification(job: ExportJob): { title: string; body: string } {
  const name = formatExportName(job);
  return job.state === 'done'
    ? { title: 'Your export is ready', body: `${name} is ready to open.` }
    : { title: 'Your export failed', body: `${name} could not be made. Tap to try again.` };
}
