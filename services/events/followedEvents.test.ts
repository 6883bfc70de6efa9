import type { MallEvent } from '../../domain/events/event';
import { fakeApi, refusal, type Reply } from '../../tests/app/fakeApi';
import { phone, resetPhone } from '../../tests/app/fakeNotifications';
import { scheduleEventReminder } from '../push/eventReminder';
import { localGateway } from '../push/localGateway';
import { endSession, startSession } from '../session/session';
import { checkFollowedEvents, followEvent } from './followedEvents';

jest.mock('expo-notifications', () => require('../../tests/app/fakeNotifications').fakeNotifications);

const on = (day: string) => ({ startsAt: `2127-01-${day}T06:00:00.000Z`, endsAt: `2127-01-${day}T08:00:00.000Z` });
const place = { mallId: 'east', locationText: 'Atrium', mapNodeId: null };
const event: MallEvent = { id: 'story', title: 'Story hour', description: '', tags: [], major: false, revision: 0, ...place, ...on('09') };
const MOVED = { data: { ...event, ...on('16'), revision: 1 } };

let answer: Reply;
const requests = fakeApi(({ method }) => (method === 'put' ? { data: { ok: true } } : answer));
const raised: string[] = [];
localGateway.onReceive(({ title }) => raised.push(title));

async function ringsAfter(reply: Reply) {
  answer = reply;
  await checkFollowedEvents();
  return [...phone.scheduled.values()].map(({ trigger }) => (trigger as { date: Date }).date.toISOString());
}

beforeEach(async () => {
  resetPhone('granted');
  raised.length = requests.length = 0;
  await scheduleEventReminder(event);
  await followEvent(event, true);
});

test("a guest's reminder outlasts being offline, follows a move and goes with a cancellation, each said once", async () => {
  expect(await ringsAfter('offline')).toEqual(['2127-01-09T05:00:00.000Z']);
  expect([await ringsAfter(MOVED), await ringsAfter(MOVED)].flat()).toEqual(['2127-01-16T05:00:00.000Z', '2127-01-16T05:00:00.000Z']);
  expect([await ringsAfter(refusal(404, 'not_found')), await ringsAfter(MOVED)].flat()).toEqual([]);
  expect(raised).toEqual(['New time or place: Story hour', 'Cancelled: Story hour']);
});

test("a member's is recorded once, and then the inbox tells of a change, until they sign out", async () => {
  await startSession('token', 'member');
  await ringsAfter({ data: event });
  expect([await ringsAfter(MOVED), raised]).toEqual([['2127-01-16T05:00:00.000Z'], []]);
  expect(requests.filter(({ method }) => method === 'put')).toMatchObject([{ url: expect.stringContaining('/me/event-reminders/story') }]);

  await endSession();
  requests.length = 0;
  await checkFollowedEvents();
  expect(requests).toEqual([]);
});
