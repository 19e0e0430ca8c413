import { z } from 'zod';

export const errorBodySchema = z.object({
  message: z.string(),
  /** User-facing message per invalid field, keyed by dotted path such as `products.0.dose`. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
export type FieldErrors = NonNullable<ErrorBody['fields']>;

/** An HTTP error response. Route handlers throw it, and the app's client rethrows it. */
export class ApiError extends Error {
  readonly status: number;
  readonly fields?: FieldErrors;

  constructor(status: number, message: string, fields?: FieldErrors) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.fields = fields;
  }
}

/** The request got no valid response: connection failure, timeout or a truncated body. */
export class NetworkError extends Error {
  constructor(options?: ErrorOptions) {
    super('Rowrose cannot be reached. Check your connection and try again.', options);
    this.name = 'NetworkError';
  }
}
