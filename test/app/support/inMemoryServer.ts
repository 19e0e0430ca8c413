import { listRainDates, VARIETIES } from '@rowrose/agronomy';
import {
  ApiError,
  findOperationErrors,
  NetworkError,
  vineyardInputSchema,
} from '@rowrose/contract';
import { STARTER_PRODUCTS } from '@rowrose/server/products/starterProducts.ts';
import { randomUUID } from 'node:crypto';
import { formatTimestamp, runScenario } from '../../agronomy/scenario.ts';

export const SIGN_IN_CODE = '123456';
export const STORM = { from: '06-14T18', hours: 12, rainMm: 1.5 };
const NOW = '06-13T08';

function createPage(items) {
  return { items, next: null };
}

/** The `Api` methods that the screen tests reach, for one user. */
function createHandlers(server, user) {
  const listOwned = (records) =>
    createPage(records.filter(({ owner_id, author_id }) => (owner_id ?? author_id) === user.id));
  const findVineyard = (vineyardId) => server.vineyards.find(({ id }) => id === vineyardId);
  const createEmptyPage = () => createPage([]);
  return {
    deleteSession: () => server.revokedUserIds.push(user.id),
    chooseRole: (request) => Object.assign(user, request),
    registerPushToken: ({ token }) => server.pushTokens.add(token),
    getAccount: () => user,
    updateAccount: (update) =>
      Object.assign(user, update, {
        notifications: { ...user.notifications, ...update.notifications },
      }),
    countOwnedRecords: () => ({
      vineyard_count: server.vineyards.length,
      operation_count: server.operations.size,
    }),
    listVarieties: () => createPage(VARIETIES),
    listFarms: createEmptyPage,
    listVisits: createEmptyPage,
    listLinks: createEmptyPage,
    listVineyards: () => listOwned(server.vineyards),
    createVineyard: (input) => server.addVineyard(user, input),
    updateVineyard: (id, input) => Object.assign(findVineyard(id), input),
    getOutputs: (id) => server.outputs.get(id),
    listAlarms: () => listOwned(server.alarms),
    acknowledgeAlarm: (alarmId) =>
      Object.assign(
        server.alarms.find(({ id }) => id === alarmId),
        { state: 'acknowledged' },
      ),
    createObservation: (_, input) => server.observations.push(input),
    searchProducts: () => createPage(server.products),
    listOperations: () => listOwned([...server.operations.values()]),
    saveOperation(operation) {
      const [message] = Object.values(
        findOperationErrors(operation, findVineyard(operation.vineyard_id), {
          nowMs: server.nowMs,
          units: 'metric',
        }),
      );
      if (message) throw new ApiError(422, message);
      server.operations.set(operation.id, { ...operation, author_id: user.id });
      return operation;
    },
    deleteOperation: (id) => server.operations.delete(id),
    createExport: (input) => (server.exportJob = { ...input, id: randomUUID(), state: 'queued' }),
    getExport: () => server.exportJob,
  };
}

/** An `Api` stand-in with outputs from stubbed weather. Set `isOffline`, `failures` or `delayMs` to disturb it. */
export class InMemoryServer {
  nowMs = Date.parse(formatTimestamp(NOW));
  isOffline = false;
  delayMs = 0;
  /** Method name → the error that it rejects with. */
  failures = {};

  users = [];
  vineyards = [];
  alarms = [];
  observations = [];
  revokedUserIds = [];
  products = STARTER_PRODUCTS;
  outputs = new Map();
  operations = new Map();
  pushTokens = new Set();
  exportJob = null;

  addUser(fields = {}) {
    const notifications = {
      diseases: true,
      insects: true,
      abiotic: true,
      nutrients: false,
      weeds: false,
      weather: true,
    };
    this.users.push({
      id: randomUUID(),
      email: 'sofia@example.com',
      role: 'grower',
      display_name: 'Sofia Gallo',
      units: 'metric',
      notifications,
      created_at: formatTimestamp(NOW),
      ...fields,
    });
    return this.users.at(-1);
  }

  addVineyard(owner, { periods, ...fields } = {}) {
    const run = runScenario({ now: NOW, periods });
    const id = randomUUID();
    const runAt = formatTimestamp(NOW);
    const shared = {
      owner_id: owner.id,
      owner_name: owner.display_name,
      time_zone: 'UTC',
      data_as_of: runAt,
    };
    const input = vineyardInputSchema.parse({
      name: 'River Terrace',
      lat: 45,
      lon: 0,
      area_ha: 5,
      variety_id: 'merlot',
      soil: 'loam',
      ...fields,
    });
    const alarms = run.results
      .filter(({ level }) => level === 'critical')
      .map(({ model, level, reason }) => ({
        ...shared,
        id: randomUUID(),
        vineyard_id: id,
        vineyard_name: input.name,
        model,
        level,
        reason,
        state: 'active',
        opened_at: runAt,
        low_since: null,
      }));
    this.alarms.push(...alarms);
    this.outputs.set(id, {
      data_as_of: runAt,
      verdict: run.verdict,
      rain_dates: listRainDates(run.season),
      items: run.results.map((result) => ({ ...result, run_at: runAt })),
    });
    this.vineyards.push({
      ...input,
      ...shared,
      id,
      farm_id: randomUUID(),
      caller_role: 'owner',
      variety_name: 'Merlot',
      run_at: runAt,
      bbch: run.phenology.value,
      verdict: run.verdict,
      alarm_level: alarms.at(0)?.level ?? null,
    });
    return this.vineyards.at(-1);
  }

  createSession({ email, code }) {
    if (code !== SIGN_IN_CODE) throw new ApiError(401, 'This code is wrong or has expired.');
    const user =
      this.users.find((candidate) => candidate.email === email) ??
      this.addUser({ email, role: null });
    return { token: user.id, user };
  }

  createApi = (token) => {
    const user = this.users.find(({ id }) => id === token);
    const handlers = {
      ...createHandlers(this, user),
      requestSignInCode: () => null,
      createSession: (request) => this.createSession(request),
    };
    const methods = Object.entries(handlers).map(([name, handleRequest]) => [
      name,
      async (...args) => {
        if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
        if (this.isOffline) throw new NetworkError();
        if (this.failures[name]) throw this.failures[name];
        return JSON.parse(JSON.stringify(handleRequest(...args)));
      },
    ]);
    return {
      ...Object.fromEntries(methods),
      getExportDownloadRequest: (id) => ({ url: id, headers: {} }),
    };
  };
}
