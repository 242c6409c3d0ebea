import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { key as sampleKey } from '../../dev/mobile/fakeRecords';
import { NO_ATTEMPTS, seemsStranded } from '../src/features/Keys/keyAttempts';
import { isActive, isNameTaken } from '../src/features/Keys/keyRules';
import { ApiError } from '../src/services/Api/apiError';
import { createKeyMaker } from '../src/services/Keys/keyMaker';

jest.mock('expo-crypto', () => require('node:crypto'));

const form = (name, permission = 'sending') => ({ name, permission });

/** The key routes' rules, in memory. */
function keyServer() {
  const keys = [{ ...sampleKey, name: 'teammate' }];
  const madeBy = new Map();
  return {
    keys,
    madeBy,
    listKeys: () => ({ items: keys }),
    revokeKey: (id) =>
      Object.assign(
        keys.find((key) => key.id === id),
        { revokedAt: new Date().toISOString() },
      ),
    createKey(fields, { idempotencyKey }) {
      const earlier = madeBy.get(idempotencyKey);
      if (earlier) {
        expect(earlier).toMatchObject(fields);
        throw new ApiError('key_already_created', { status: 409, details: { key: earlier } });
      }
      if (isNameTaken(fields.name, keys)) throw new ApiError('key_name_taken', { status: 409 });
      const key = {
        ...sampleKey,
        ...fields,
        id: randomUUID(),
        createdAt: new Date().toISOString(),
        lastUsedAt: null,
      };
      keys.push(key);
      madeBy.set(idempotencyKey, key);
      return { key, secret: `secret of ${key.id}` };
    },
  };
}

/** A maker whose calls meet `faults`, one each, and then go well. */
function setUp(faults) {
  const server = keyServer();
  const faultsLeft = [...faults];
  const delayed = [];
  const overNetwork =
    (route) =>
    async (...args) => {
      const fault = faultsLeft.shift();
      if (fault === 'rate limit') throw new ApiError('rate_limit_exceeded', { status: 429 });
      const arrive = async () => route(...args);
      if (fault === 'answer lost') await arrive().catch(ignoreApiError);
      if (fault === 'delayed') delayed.push(arrive);
      if (fault) throw new ApiError('timeout');
      return arrive();
    };
  let notes = NO_ATTEMPTS;
  const secrets = [];
  const maker = createKeyMaker({
    api: {
      listKeys: overNetwork(server.listKeys),
      createKey: overNetwork(server.createKey),
      revokeKey: overNetwork(server.revokeKey),
    },
    attempts: { read: () => notes, update: (changes) => (notes = { ...notes, ...changes }) },
    onKey: () => {},
    onSecret: (secret) => secrets.push(secret),
  });
  return {
    ...maker,
    server,
    secrets,
    delayed,
    notes: () => notes,
    live: () => server.keys.slice(1).filter(isActive),
  };
}

function ignoreApiError(error) {
  if (!(error instanceof ApiError)) throw error;
}

test('whatever is lost, edited or given up, one new key is live at the end, and its secret arrived', () => {
  const fault = fc.constantFrom(null, 'answer lost', 'answer lost', 'request lost', 'rate limit');
  const step = fc.constantFrom(
    form('ci'),
    form('ci', 'full'),
    form('CI'),
    form('cron'),
    form('teammate'),
    'give up',
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(fault, { maxLength: 14, size: 'max' }),
      fc.array(step),
      async (faults, steps) => {
        const { make, giveUp, server, secrets, notes, live } = setUp(faults);
        const stepsLeft = [...steps];
        while (secrets.length === 0) {
          const next = stepsLeft.shift() ?? form('ci');
          if (next !== 'give up') await make(next).catch(ignoreApiError);
          else if (notes().open) await giveUp().catch(ignoreApiError);
          // On the way, a live key is always one that the user is being told about.
          if (secrets.length === 0) expect(live().length).toBeLessThanOrEqual(notes().open ? 1 : 0);
        }
        expect(live().map(({ id }) => `secret of ${id}`)).toEqual(secrets);
        expect(isActive(server.keys[0])).toBe(true);
        expect(notes().open).toBeNull();
        expect(server.keys.filter((key) => seemsStranded(key, notes()))).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});

test('a request that arrives after the user has moved on makes a key that the list can point out', async () => {
  const { make, delayed, notes, live } = setUp(['delayed']);
  await make(form('slow')).catch(ignoreApiError);
  await make(form('ci'));
  await delayed[0]();
  expect(live().filter((key) => seemsStranded(key, notes()))).toMatchObject([{ name: 'slow' }]);
});

test('a key whose request the server has forgotten is pointed out, and not revoked on a guess', async () => {
  const { make, server, notes, live } = setUp(['answer lost']);
  await make(form('ci')).catch(ignoreApiError);
  server.madeBy.clear();
  await expect(make(form('ci'))).rejects.toMatchObject({ name: 'key_name_taken' });
  expect(live().map((key) => seemsStranded(key, notes()))).toEqual([true]);
});

test('a lost key that was revoked elsewhere needs no replacing', async () => {
  const { make, server, live } = setUp(['answer lost']);
  await make(form('ci')).catch(ignoreApiError);
  server.revokeKey(live()[0].id);
  expect([await make(form('ci'))]).toEqual(live());
});
