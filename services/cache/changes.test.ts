import { readdirSync } from 'node:fs';
import { z } from 'zod';
import type { Endpoint } from '../../domain/api/endpoint';
import { mallsApi } from '../../domain/api/malls';
import { notificationsApi } from '../../domain/api/notifications';
import { pointsApi } from '../../domain/api/points';
import { promosApi } from '../../domain/api/promos';
import { i18n } from '../../locales/i18n';
import { fakeApi } from '../../tests/app/fakeApi';
import { pathFor } from '../api/callApi';
import { startSession } from '../session/session';
import { renewAfter } from './changes';
import { entryAt } from './entries';
import { load, requestFor, watch } from './resources';

const INPUT = { params: { id: 'a' } };
/** The fields in which an answer gives a member's points or tier, or what follows from them. */
const POINTS_FIELD = /"(balance|pointsBalance|balanceAfter|tier|pointsNeeded|drawEntries)":/;

const reads = readdirSync(`${__dirname}/../../domain/api`)
  .filter(file => !file.includes('.test.'))
  .flatMap(file => Object.entries<object>(require(`../../domain/api/${file}`)))
  .flatMap(([name, group]): Endpoint[] => (name.endsWith('Api') ? Object.values(group) : []))
  .filter(({ method, response }) => method === 'GET' && response);

const showsPoints = ({ response }: Endpoint) => POINTS_FIELD.test(JSON.stringify(z.toJSONSchema(response, { unrepresentable: 'any' })));
const addressesOf = (endpoints: Endpoint[]) => endpoints.map(endpoint => pathFor(endpoint, INPUT)).sort();

let hides: (() => void)[] = [];

/** Has these reads fetched and on screen, and returns the calls made from then on. */
async function show(endpoints: Endpoint[]) {
  const calls = fakeApi(() => ({ data: { items: [], nextCursor: null, months: [], unreadCount: 0 } }));
  const requests = endpoints.map(endpoint => requestFor(endpoint, INPUT, false)!);
  hides = requests.map(watch);
  await Promise.all(requests.map(request => load(request)));
  calls.length = 0;
  return calls;
}

beforeAll(() => startSession('token', 'member-a'));
afterEach(() => hides.forEach(hide => hide()));

test('a change of points renews every resource that shows points, and no other', async () => {
  const calls = await show(reads);
  await renewAfter('points');
  expect(calls.map(({ url }) => url).sort()).toEqual(addressesOf(reads.filter(showsPoints)));
  expect(calls.map(({ url }) => url)).toContain(promosApi.list.path);
});

test('a change of language fetches what the server words again: now if it is on screen, else when it is next shown', async () => {
  const calls = await show([pointsApi.history, notificationsApi.inbox, mallsApi.list]);
  const hidden = requestFor(pointsApi.history, INPUT)!;
  hides[0]!();
  expect(entryAt(hidden.key).isStale).toBe(false);

  await i18n.changeLanguage('id');
  await load(hidden, Infinity);
  expect(calls.map(({ url, headers }) => [url, headers['Accept-Language']])).toEqual([
    [notificationsApi.inbox.path, 'id'],
    [pointsApi.history.path, 'id'],
  ]);
});
