import { rm } from 'node:fs/promises';
import { preview } from 'vite';
import { exportBundle } from '../../support/expoExport.ts';

/** Builds the dev entry once and serves it to every browser test file. */
export default async function serveWebBuild(project) {
  const outputDirectory = await exportBundle('dev', ['--platform', 'web']);
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0 },
  });
  project.provide('webUrl', `http://127.0.0.1:${server.httpServer.address().port}`);
  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
