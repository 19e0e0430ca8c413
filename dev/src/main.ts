import { runCommand } from '@rowrose/server/runCommand.ts';
import { concurrently } from 'concurrently';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { parseOptions } from './cli/parseOptions.ts';
import { ensureDatabase, getDevDatabaseUrl } from './databases.ts';
import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment.ts';

await runCommand(async () => {
  const { live } = parseOptions(
    { live: { type: 'boolean' } },
    z.object({ live: z.boolean().default(false) }),
  );
  const { PORT: apiPort = '3000', WEB_PORT: webPort = '8081' } = process.env;
  // Checked before Metro starts, so that its output does not bury the message.
  await ensureDatabase(getDevDatabaseUrl());

  console.log(`\nOpen http://localhost:${webPort} in Chromium. Ctrl-C stops everything.\n`);
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `node --import tsx src/api/main.ts ${live ? '--live' : ''}`,
        env: { PORT: apiPort },
      },
      {
        name: 'app',
        command: `expo start --localhost --port ${webPort}`,
        env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}` },
      },
    ],
    { cwd: fileURLToPath(new URL('..', import.meta.url)), killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    throw new Error('A development process failed; see its output above.');
  });
});
