import { describe, expect, it } from 'vitest';
import { createSprayInput, setUpTestBackend, VINEYARD_FIELDS } from '../support/testBackend.ts';

const backend = setUpTestBackend();

const CALLERS = [
  'owner',
  'technician',
  'manager',
  'formerTechnician',
  'formerManager',
  'stranger',
  'anonymous',
];
/** A 2xx status. */
const OK = 'ok';
/** A 2xx status with a body that contains none of the owner's or the linked users' records. */
const NIL = 'nil';

const EXPORT_FIELDS = { kind: 'register', format: 'csv', from: '2024-01-01', to: '2024-12-31' };
const PRODUCT_FIELDS = { name: 'Own mix', category: 'protection' };
const RAIN_FIELDS = { kind: 'rain', date: '2024-06-01', rain_mm: 3 };
const TARGET_FIELDS = { metric: 'yield_t_ha', value: 9, season: 2024 };
const createLotFields = ({ vineyard }) => ({
  name: 'Lot',
  season: 2025,
  vineyard_ids: [vineyard.id],
});
const createDeliveryFields = ({ lot }) => ({ lot_id: lot.id, date: '2024-09-20', expected_t: 5 });
const createVisitFields = ({ vineyard }) => ({ vineyard_id: vineyard.id, date: '2024-06-14' });

/** Route → [expected outcome per caller, the fixture that `:id` names, the request body]. */
// prettier-ignore
const ACCESS_MATRIX = {
  //                                      owner tech  mgr   ex-t  ex-m  other anon
  'GET /health':                        [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  NIL]],
  'GET /openapi.json':                  [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  NIL]],
  'POST /auth/code':                    [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  NIL], null, ({ vineyard }) => ({ email: `${vineyard.id}@example.com` })],
  'POST /auth/session':                 [[401,  401,  401,  401,  401,  401,  401], null, () => ({ email: 'nobody@example.com', code: '000000' })],
  'DELETE /auth/session':               [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  401]],
  'POST /auth/role':                    [[NIL,  409,  409,  409,  409,  NIL,  401], null, () => ({ role: 'grower', display_name: 'Name' })],
  'PUT /push-token':                    [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  401], null, () => ({ token: 'ExponentPushToken[a]' })],
  'GET /account':                       [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  401]],
  'PATCH /account':                     [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  401], null, () => ({ units: 'imperial' })],
  'DELETE /account':                    [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  401]],
  'GET /account/records':               [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  401]],
  'GET /varieties':                     [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  401]],
  'GET /farms':                         [[OK,   NIL,  NIL,  NIL,  NIL,  NIL,  401]],
  'POST /farms':                        [[NIL,  403,  403,  403,  403,  NIL,  401], null, () => ({ name: 'Farm' })],
  'PUT /farms/:id':                     [[OK,   404,  404,  404,  404,  404,  401], 'farm', () => ({ name: 'Farm' })],
  'GET /vineyards':                     [[OK,   OK,   OK,   NIL,  NIL,  NIL,  401]],
  'POST /vineyards':                    [[OK,   403,  403,  403,  403,  422,  401], null, ({ vineyard }) => vineyard],
  'GET /vineyards/:id':                 [[OK,   OK,   OK,   404,  404,  404,  401], 'vineyard'],
  'PUT /vineyards/:id':                 [[OK,   403,  403,  404,  404,  404,  401], 'vineyard', () => VINEYARD_FIELDS],
  'DELETE /vineyards/:id':              [[NIL,  403,  403,  404,  404,  404,  401], 'vineyard'],
  'GET /vineyards/:id/outputs':         [[OK,   OK,   OK,   404,  404,  404,  401], 'vineyard'],
  'GET /vineyards/:id/observations':    [[OK,   OK,   OK,   404,  404,  404,  401], 'vineyard'],
  'POST /vineyards/:id/observations':   [[OK,   OK,   403,  404,  404,  404,  401], 'vineyard', () => RAIN_FIELDS],
  'DELETE /observations/:id':           [[NIL,  403,  403,  404,  404,  404,  401], 'observation'],
  'GET /alarms':                        [[OK,   OK,   OK,   NIL,  NIL,  NIL,  401]],
  'PATCH /alarms/:id':                  [[OK,   OK,   403,  404,  404,  404,  401], 'alarm', () => ({ state: 'acknowledged' })],
  'GET /operations':                    [[OK,   OK,   OK,   NIL,  NIL,  NIL,  401]],
  'POST /operations':                   [[OK,   OK,   403,  404,  404,  404,  401], null, ({ vineyard }) => createSprayInput(vineyard)],
  'PUT /operations/:id':                [[OK,   403,  403,  404,  404,  404,  401], 'operation', ({ operation }) => ({ ...operation, notes: 'Edited' })],
  'DELETE /operations/:id':             [[NIL,  403,  403,  404,  404,  404,  401], 'operation'],
  'GET /products':                      [[OK,   NIL,  NIL,  NIL,  NIL,  NIL,  401]],
  'POST /products':                     [[NIL,  NIL,  NIL,  NIL,  NIL,  NIL,  401], null, () => PRODUCT_FIELDS],
  'GET /products/:id':                  [[OK,   404,  404,  404,  404,  404,  401], 'product'],
  'PUT /products/:id':                  [[OK,   404,  404,  404,  404,  404,  401], 'product', () => PRODUCT_FIELDS],
  'POST /exports':                      [[OK,   OK,   OK,   404,  404,  404,  401], null, ({ vineyard }) => ({ ...EXPORT_FIELDS, vineyard_id: vineyard.id })],
  'GET /exports/:id':                   [[OK,   404,  404,  404,  404,  404,  401], 'exportJob'],
  'GET /exports/:id/file':              [[OK,   404,  404,  404,  404,  404,  401], 'exportJob'],
  'GET /invitations':                   [[OK,   NIL,  NIL,  NIL,  NIL,  NIL,  401]],
  'POST /invitations':                  [[OK,   403,  403,  403,  403,  404,  401], null, ({ vineyard }) => ({ role: 'technician', vineyard_ids: [vineyard.id] })],
  'POST /invitations/redeem':           [[422,  OK,   422,  NIL,  422,  422,  401], null, ({ invitation }) => ({ code: invitation.code })],
  'DELETE /invitations/:id':            [[NIL,  403,  403,  403,  403,  404,  401], 'invitation'],
  'GET /links':                         [[OK,   OK,   NIL,  NIL,  NIL,  NIL,  401]],
  'DELETE /links/:id':                  [[NIL,  NIL,  404,  404,  404,  404,  401], 'technicianLink'],
  'GET /visits':                        [[OK,   OK,   NIL,  NIL,  NIL,  NIL,  401]],
  'POST /visits':                       [[403,  OK,   403,  404,  403,  403,  401], null, createVisitFields],
  'PATCH /visits/:id':                  [[403,  OK,   403,  404,  403,  403,  401], 'visit', () => ({ status: 'done' })],
  'GET /targets':                       [[403,  403,  OK,   403,  NIL,  403,  401]],
  'POST /targets':                      [[403,  403,  OK,   403,  NIL,  403,  401], null, () => TARGET_FIELDS],
  'DELETE /targets/:id':                [[403,  403,  NIL,  403,  404,  403,  401], 'target'],
  'GET /lots':                          [[403,  403,  OK,   403,  NIL,  403,  401]],
  'POST /lots':                         [[403,  403,  OK,   403,  404,  403,  401], null, createLotFields],
  'PUT /lots/:id':                      [[403,  403,  OK,   403,  404,  403,  401], 'lot', createLotFields],
  'DELETE /lots/:id':                   [[403,  403,  NIL,  403,  404,  403,  401], 'lot'],
  'GET /deliveries':                    [[403,  403,  OK,   403,  NIL,  403,  401]],
  'POST /deliveries':                   [[403,  403,  OK,   403,  404,  403,  401], null, createDeliveryFields],
  'DELETE /deliveries/:id':             [[403,  403,  NIL,  403,  404,  403,  401], 'delivery'],
};

/** These routes respond with the worker's results. */
const ROUTES_NEEDING_JOBS = ['GET /vineyards/:id/outputs', 'GET /exports/:id/file'];

async function createFixtures() {
  const roles = {
    owner: 'grower',
    technician: 'technician',
    manager: 'org_manager',
    formerTechnician: 'technician',
    formerManager: 'org_manager',
    stranger: 'grower',
  };
  const users = { anonymous: backend.createClient() };
  for (const [name, role] of Object.entries(roles)) users[name] = await backend.createUser(role);
  const { owner, technician, manager } = users;
  const createRecord = async (user, url, fields) => (await user.post(url, fields)).body;

  const vineyard = await createRecord(owner, '/vineyards', VINEYARD_FIELDS);
  const records = {
    vineyard,
    farm: { id: vineyard.farm_id },
    technicianLink: await backend.createLink(owner, technician),
  };
  await backend.createLink(owner, manager);
  for (const user of [users.formerTechnician, users.formerManager])
    await owner.delete(`/links/${(await backend.createLink(owner, user)).id}`);
  records.operation = await createRecord(owner, '/operations', createSprayInput(vineyard));
  records.observation = await createRecord(
    owner,
    `/vineyards/${vineyard.id}/observations`,
    RAIN_FIELDS,
  );
  records.product = await createRecord(owner, '/products', PRODUCT_FIELDS);
  records.exportJob = await createRecord(owner, '/exports', EXPORT_FIELDS);
  records.invitation = await createRecord(owner, '/invitations', { role: 'technician' });
  records.visit = await createRecord(technician, '/visits', createVisitFields(records));
  records.target = await createRecord(manager, '/targets', TARGET_FIELDS);
  records.lot = await createRecord(manager, '/lots', { ...createLotFields(records), season: 2024 });
  records.delivery = await createRecord(manager, '/deliveries', createDeliveryFields(records));
  [records.alarm] = await backend.queryRows(
    `INSERT INTO alarms (vineyard_id, model, level, peak_level, state, opened_at)
     VALUES ($1, 'weather', 'info', 'info', 'active', now()) RETURNING id`,
    [vineyard.id],
  );
  return { users, records };
}

function classifyResponse({ status, body }, records) {
  if (status >= 300) return status;
  const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
  return Object.values(records).some(({ id }) => text.includes(id)) ? OK : NIL;
}

describe('the access matrix', () => {
  it('lists every route', () => {
    const routes = Object.entries(backend.router.swagger().paths)
      .filter(([path]) => !path.startsWith('/dev/'))
      .flatMap(([path, methods]) =>
        Object.keys(methods).map(
          (method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`,
        ),
      );
    expect(Object.keys(ACCESS_MATRIX).sort()).toEqual(routes.sort());
  });

  it.each(Object.entries(ACCESS_MATRIX))(
    '%s',
    async (route, [expectedOutcomes, recordName, createBody]) => {
      await backend.queryRows('DELETE FROM users');
      const [method, path] = route.split(' ');
      const outcomes = [];
      let fixtures = null;
      for (const caller of CALLERS) {
        fixtures ??= await createFixtures();
        const { users, records } = fixtures;
        if (ROUTES_NEEDING_JOBS.includes(route)) await backend.runJobs();
        const response = await users[caller][method.toLowerCase()](
          path.replace(':id', records[recordName]?.id),
          createBody?.(records),
        );
        outcomes.push(classifyResponse(response, records));
        // A successful write changes the fixtures, so the next caller gets new ones.
        if (method !== 'GET' && response.status < 300) fixtures = null;
      }
      expect(outcomes).toEqual(expectedOutcomes);
    },
  );
});

it("refuses to move another grower's operation into the caller's vineyard", async () => {
  const { users, records } = await createFixtures();
  const { body: ownVineyard } = await users.stranger.post('/vineyards', VINEYARD_FIELDS);
  expect(
    (
      await users.stranger.post(
        '/operations',
        createSprayInput(ownVineyard, { id: records.operation.id }),
      )
    ).status,
  ).toBe(404);
});
