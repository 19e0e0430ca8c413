import {
  convertFromMetric,
  convertToMetric,
  formatNumber,
  parseTypedNumber,
  type FieldErrors,
  type MetricUnit,
  type ParseResult,
  type UnitSystem,
} from '@rowrose/contract';
import type { z } from 'zod';

const INPUT_DECIMALS = 4;

export class FormValidationError extends Error {
  readonly fields: FieldErrors;

  constructor(fields: FieldErrors) {
    super(`Invalid fields: ${Object.keys(fields).join(', ')}`);
    this.fields = fields;
  }
}

/** The text of a number field for a stored metric value. */
export function formatInputValue(
  metricValue: number | null | undefined,
  unit: MetricUnit,
  system: UnitSystem,
): string {
  return metricValue === null || metricValue === undefined
    ? ''
    : formatNumber(convertFromMetric(metricValue, unit, system), INPUT_DECIMALS);
}

/** Converts the text of one form to API input, collecting the first error of each field. */
export class FormParser {
  private readonly system: UnitSystem;
  private readonly errors: FieldErrors = {};

  constructor(system: UnitSystem) {
    this.system = system;
  }

  addErrors(errors: FieldErrors): void {
    for (const [name, message] of Object.entries(errors)) this.errors[name] ??= message;
  }

  unwrapResult<Value>(name: string, result: ParseResult<Value>): Value | null {
    if (result.error !== undefined) this.addErrors({ [name]: result.error });
    return result.value ?? null;
  }

  parseNumber(name: string, text: string): number | null {
    return this.unwrapResult(name, parseTypedNumber(text));
  }

  /** Returns the metric value. Text that displays one of `exactValues` gives that value, so nothing drifts. */
  parseQuantity(
    name: string,
    text: string,
    unit: MetricUnit,
    ...exactValues: (number | null | undefined)[]
  ): number | null {
    const value = this.parseNumber(name, text);
    if (value === null) return null;
    const exactValue = exactValues.find(
      (candidate) => formatInputValue(candidate, unit, this.system) === String(value),
    );
    return exactValue ?? convertToMetric(value, unit, this.system);
  }

  /** Throws a `FormValidationError` if `input` fails `schema` or any error was collected. */
  validateInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
    const result = schema.safeParse(input);
    for (const { path, message } of result.error?.issues ?? [])
      this.addErrors({ [path.join('.')]: message });
    if (!result.success || Object.keys(this.errors).length > 0)
      throw new FormValidationError(this.errors);
    return result.data;
  }
}
