import { existsSync } from 'node:fs';

/** Loads `.env` and runs an entry point. A failure prints its message, without a stack, and exits with 1. */
export async function runCommand(main: () => Promise<void> | void): Promise<void> {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await main();
  } catch (error) {
    // A refused connection to a dual-stack host is an AggregateError with an empty message.
    console.error((error instanceof Error && error.message) || error);
    process.exit(1);
  }
}
