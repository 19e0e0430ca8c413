import { ApiError, errorBodySchema, NetworkError, type Api } from '@rowrose/contract';

const REQUEST_TIMEOUT_MS = 20_000;

function appendQuery(path: string, query: Record<string, string | number | undefined>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** A response that is not the API's JSON, such as a captive portal's page, is a `NetworkError`. */
async function fetchJson<Result>(url: string, init: RequestInit): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const body: unknown = response.status === 204 ? undefined : await response.json();
    if (response.ok) return body as Result;
    const { message, fields } = errorBodySchema.parse(body);
    throw new ApiError(response.status, message, fields);
  } catch (error) {
    throw error instanceof ApiError ? error : new NetworkError({ cause: error });
  } finally {
    clearTimeout(timer);
  }
}

export function createHttpApi(serverUrl: string, token: string | null): Api {
  const baseUrl = serverUrl.replace(/\/$/, '');
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};

  function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    return fetchJson(baseUrl + path, {
      method,
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  return {
    requestSignInCode: (request) => sendRequest('POST', '/auth/code', request),
    createSession: (request) => sendRequest('POST', '/auth/session', request),
    deleteSession: () => sendRequest('DELETE', '/auth/session'),
    chooseRole: (request) => sendRequest('POST', '/auth/role', request),
    registerPushToken: (request) => sendRequest('PUT', '/push-token', request),

    getAccount: () => sendRequest('GET', '/account'),
    updateAccount: (update) => sendRequest('PATCH', '/account', update),
    countOwnedRecords: (vineyardId) =>
      sendRequest('GET', appendQuery('/account/records', { vineyard_id: vineyardId })),
    deleteAccount: () => sendRequest('DELETE', '/account'),

    listVarieties: () => sendRequest('GET', '/varieties'),
    listFarms: () => sendRequest('GET', '/farms'),
    createFarm: (input) => sendRequest('POST', '/farms', input),
    renameFarm: (id, input) => sendRequest('PUT', `/farms/${id}`, input),
    listVineyards: (query) => sendRequest('GET', appendQuery('/vineyards', query)),
    createVineyard: (input) => sendRequest('POST', '/vineyards', input),
    updateVineyard: (id, input) => sendRequest('PUT', `/vineyards/${id}`, input),
    deleteVineyard: (id) => sendRequest('DELETE', `/vineyards/${id}`),
    getOutputs: (vineyardId) => sendRequest('GET', `/vineyards/${vineyardId}/outputs`),

    listAlarms: (query) => sendRequest('GET', appendQuery('/alarms', query)),
    acknowledgeAlarm: (id) => sendRequest('PATCH', `/alarms/${id}`, { state: 'acknowledged' }),

    listObservations: (vineyardId, query) =>
      sendRequest('GET', appendQuery(`/vineyards/${vineyardId}/observations`, query)),
    createObservation: (vineyardId, input) =>
      sendRequest('POST', `/vineyards/${vineyardId}/observations`, input),
    deleteObservation: (id) => sendRequest('DELETE', `/observations/${id}`),

    listOperations: (query) => sendRequest('GET', appendQuery('/operations', query)),
    saveOperation: (input) => sendRequest('PUT', `/operations/${input.id}`, input),
    deleteOperation: (id) => sendRequest('DELETE', `/operations/${id}`),

    searchProducts: (query) => sendRequest('GET', appendQuery('/products', query)),
    createProduct: (input) => sendRequest('POST', '/products', input),
    updateProduct: (id, input) => sendRequest('PUT', `/products/${id}`, input),

    createExport: (input) => sendRequest('POST', '/exports', input),
    getExport: (id) => sendRequest('GET', `/exports/${id}`),
    getExportDownloadRequest: (id) => ({ url: `${baseUrl}/exports/${id}/file`, headers }),

    listInvitations: () => sendRequest('GET', '/invitations'),
    createInvitation: (input) => sendRequest('POST', '/invitations', input),
    deleteInvitation: (id) => sendRequest('DELETE', `/invitations/${id}`),
    redeemInvitation: (redemption) => sendRequest('POST', '/invitations/redeem', redemption),
    listLinks: () => sendRequest('GET', '/links'),
    deleteLink: (id) => sendRequest('DELETE', `/links/${id}`),

    listVisits: (query) => sendRequest('GET', appendQuery('/visits', query)),
    createVisit: (input) => sendRequest('POST', '/visits', input),
    updateVisit: (id, update) => sendRequest('PATCH', `/visits/${id}`, update),

    listTargets: (query) => sendRequest('GET', appendQuery('/targets', query)),
    saveTarget: (input) => sendRequest('POST', '/targets', input),
    deleteTarget: (id) => sendRequest('DELETE', `/targets/${id}`),
    listLots: (query) => sendRequest('GET', appendQuery('/lots', query)),
    createLot: (input) => sendRequest('POST', '/lots', input),
    updateLot: (id, input) => sendRequest('PUT', `/lots/${id}`, input),
    deleteLot: (id) => sendRequest('DELETE', `/lots/${id}`),
    listDeliveries: (query) => sendRequest('GET', appendQuery('/deliveries', query)),
    createDelivery: (input) => sendRequest('POST', '/deliveries', input),
    deleteDelivery: (id) => sendRequest('DELETE', `/deliveries/${id}`),
  };
}
