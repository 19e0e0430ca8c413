import { parseArgs, type ParseArgsConfig } from 'node:util';
import type { z } from 'zod';

/** Parses the command-line `options` and validates their values with `schema`. */
export function parseOptions<Schema extends z.ZodType>(
  options: ParseArgsConfig['options'],
  schema: Schema,
): z.output<Schema> {
  // parseArgs reads a separate `-29.1` as an option, so it is joined to its name: `--lat=-29.1`.
  const args: string[] = [];
  for (const arg of process.argv.slice(2)) {
    args.push(/^-[\d.]/.test(arg) ? `${args.pop()}=${arg}` : arg);
  }
  const result = schema.safeParse(parseArgs({ args, options }).values);
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `--${path.join('.')}: ${message}`).join('\n'),
  );
}
