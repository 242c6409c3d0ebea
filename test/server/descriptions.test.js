import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as contract from '@postlark/contract';
import { DataSource } from 'typeorm';
import { ok } from '../support/api-caller.js';
import { isPage, sampleRequest, startWorldWithRoutes } from '../support/routes.js';

const world = await startWorldWithRoutes();
after(() => world.close());

const SCHEMAS = {
  'POST /session': { body: 'signIn', answer: 'session' },
  'DELETE /session': { answer: 'signedOut' },
  'GET /account': { answer: 'account' },
  'GET /usage': { answer: 'usage' },
  'GET /stats': { query: 'statsQuery', answer: 'stats' },
  'GET /sends': { query: 'sendQuery', answer: 'sendPage' },
  'GET /sends/counts': { query: 'sendCountsQuery', answer: 'sendCounts' },
  'GET /sends/:id': { answer: 'sendDetail' },
  'GET /domains': { answer: 'domainList' },
  'POST /domains': { body: 'newDomain', answer: 'domain' },
  'POST /domains/:id/check': { answer: 'domain' },
  'DELETE /domains/:id': { answer: 'removedDomain' },
  'GET /keys': { answer: 'keyList' },
  'POST /keys': { body: 'newKey', answer: 'newKeyResult' },
  'DELETE /keys/:id': { answer: 'apiKey' },
  'GET /entitlement': { answer: 'entitlement' },
  'POST /purchases': { body: 'purchaseReport', answer: 'entitlement' },
  'POST /emails': { body: 'email', answer: 'acceptedEmail' },
};

const schemaOf = (name) => contract[`${name}Schema`];
const fieldsOf = (name) => (name ? Object.keys(schemaOf(name).shape) : []);
const describedFields = (part) => Object.keys(part?.content['application/json'].schema.properties ?? {});

const { paths } = await ok(world.as().get('/openapi.json'));
const operations = new Map(
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace('{id}', ':id')}`,
      operation,
    ]),
  ),
);

const account = await world.createAccount({ plan: 'paid_tier_1' });
const createdAt = contract.addMs(world.clock.now(), -2 * contract.DAY_MS);
await account.addHistory(60, {
  createdAt,
  status: 'bounced',
  cause: 'policy',
  smtpCode: '5.7.1',
  reason: 'No.',
});
await account.send({ subject: '' });
const callers = { 'POST /emails': account.key, 'DELETE /session': await account.addMember() };

test('the OpenAPI document has every JSON route, and nothing else', () => {
  const served = world.routes.filter((route) => !isPage(route) && route !== 'GET /openapi.json').sort();
  assert.deepEqual([...operations.keys()].sort(), served);
  assert.deepEqual([...Object.keys(SCHEMAS), 'GET /health'].sort(), served);
});

for (const [route, { body, query, answer }] of Object.entries(SCHEMAS)) {
  test(`${route} is described as the contract has it, and answers so`, async () => {
    const { parameters, requestBody, responses, security } = operations.get(route);
    const namesIn = (place) =>
      parameters.filter((parameter) => parameter.in === place).map(({ name }) => name);
    assert.deepEqual(namesIn('path'), route.includes(':id') ? ['id'] : []);
    assert.deepEqual(namesIn('query'), fieldsOf(query));
    assert.deepEqual(describedFields(requestBody), fieldsOf(body));
    assert.deepEqual(describedFields(responses.default), fieldsOf('error'));
    assert.equal(security === undefined, route === 'POST /session');

    const real = await (callers[route] ?? account).api.call(...(await sampleRequest(route, account)));
    assert.deepEqual(describedFields(responses[real.status]), fieldsOf(answer));
    assert.deepEqual(real.body, schemaOf(answer).parse(real.body), 'it has no field beyond the schema’s');
  });
}

test('each entity has just the columns of its migrated table', async () => {
  const { entityMetadatas, driver } = world.app.get(DataSource);
  assert.ok(entityMetadatas.length > 0);
  for (const { tableName, columns } of entityMetadatas) {
    const migrated = await world.query(
      `SELECT attname AS name, atttypid::regtype AS type, NOT attnotnull AS "isNullable",
         attnum = ANY(indkey) AS "isPrimary"
       FROM pg_attribute JOIN pg_index ON indrelid = attrelid AND indisprimary
       WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped`,
      [tableName],
    );
    const declared = columns.map(({ databaseName: name, type, isNullable, isPrimary }) => {
      return { name, type: driver.normalizeType({ type }), isNullable, isPrimary };
    });
    assert.deepEqual(new Set(declared), new Set(migrated), tableName);
  }
});
