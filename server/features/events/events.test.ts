import { eq } from 'drizzle-orm';
import { WIB_MALL, WITA_MALL } from '../../../tests/api/fixtures';
import { notificationsSent } from '../../../tests/api/notificationsSent';
import { type MemberClient, setUpServer, START } from '../../../tests/api/testServer';
import { floorPlans } from '../malls/tables';
import { members } from '../members/tables';
import { notifications } from '../notifications/tables';
import { announceEvent } from './announce';

const server = setUpServer();
let staff: MemberClient;

beforeAll(async () => {
  staff = await server.addStaff(WIB_MALL, WITA_MALL);
  const stage = { id: 'stage', mallId: WITA_MALL, floor: 'G', x: 1, y: 1, kind: 'walkway' as const, edges: [] };
  await server.ctx.db.insert(floorPlans).values({ mallId: WITA_MALL, plan: { floors: [], nodes: [stage] } });
});

const EVENT = {
  mallId: WITA_MALL,
  title: 'Story hour',
  description: 'Puppets and tales.',
  startsAt: '2027-01-09T06:00:00.000Z',
  endsAt: '2027-01-09T08:00:00.000Z',
  locationText: 'Atrium',
  tags: ['kids', 'entertainment'],
};

async function addEvent(fields: object = {}) {
  const { body } = await staff.post('/staff/events', { ...EVENT, ...fields });
  await server.runJobs();
  return body;
}

const heardBy = (member: MemberClient, event: { id: string }) =>
  notificationsSent(server, eq(notifications.memberId, member.id), eq(notifications.targetId, event.id));
const timesHeard = (audience: MemberClient[], event: { id: string }) =>
  Promise.all(audience.map(async member => (await heardBy(member, event)).length));

test("a guest sees a mall's schedule in order, without archived and long-past events", async () => {
  const fields = { mallId: WIB_MALL, tags: undefined };
  const coming = await addEvent(fields);
  const past = await addEvent({ ...fields, startsAt: '2026-12-01T00:00:00Z', endsAt: '2026-12-02T00:00:00Z' });
  await addEvent({ ...fields, startsAt: '2026-01-01T00:00:00Z', endsAt: '2026-01-02T00:00:00Z' });
  await addEvent();
  const archived = await addEvent(fields);
  await staff.send('DELETE', `/staff/events/${archived.id}`);
  expect((await server.guest.get(`/events?mallId=${WIB_MALL}`)).body).toEqual({ items: [past, coming], nextCursor: null });
  expect((await server.guest.get(`/events/${coming.id}`)).body).toEqual(coming);
  expect((await server.guest.get(`/events/${archived.id}`)).status).toBe(404);
  expect((await staff.patch(`/staff/events/${archived.id}`, { title: 'Late' })).body).toMatchObject({
    code: 'not_found',
    reason: expect.stringContaining('archived'),
  });
});

test('recommendations follow interests and the preference, in any mall; a major event adds the rest, once', async () => {
  const notifPrefs = { promos: true, events: false, voucherExpiry: true, news: true };
  const audience = await Promise.all([
    server.addMember({ interests: ['kids', 'fashion'], mallId: WITA_MALL }),
    server.addMember({ interests: ['entertainment'] }),
    server.addMember({ interests: ['culinary'] }),
    server.addMember({ interests: ['kids'], mallId: WIB_MALL }),
    server.addMember({ interests: ['kids'], notifPrefs }),
  ]);
  const event = await addEvent();
  expect(await timesHeard(audience, event)).toEqual([1, 1, 0, 1, 0]);
  await staff.patch(`/staff/events/${event.id}`, { major: true });
  await server.runJobs();
  expect(await timesHeard(audience, event)).toEqual([1, 1, 1, 1, 0]);
  await announceEvent(server.ctx, event.id);
  expect(await timesHeard(audience, event)).toEqual([1, 1, 1, 1, 0]);
});

test("the message is in the member's language and the mall's time", async () => {
  const member = await server.addMember({ interests: ['kids'], language: 'id' });
  expect(await heardBy(member, await addEvent())).toMatchObject([
    { kind: 'event', targetType: 'event', title: 'Untuk Anda: Story hour', body: '9 Jan 2027, 14.00 WITA · Atrium, East Mall' },
  ]);
});

test('an event that has ended is announced only when its date is put right', async () => {
  const member = await server.addMember();
  const event = await addEvent({ major: true, startsAt: '2026-01-09T06:00:00Z', endsAt: '2026-01-09T08:00:00Z' });
  expect(await heardBy(member, event)).toEqual([]);
  await staff.patch(`/staff/events/${event.id}`, { startsAt: EVENT.startsAt, endsAt: EVENT.endsAt });
  await server.runJobs();
  expect(await heardBy(member, event)).toHaveLength(1);
});

describe('a change', () => {
  const MOVED = { startsAt: '2027-01-16T06:00:00.000Z', endsAt: '2027-01-16T08:00:00.000Z' };
  const EVENTS_OFF = { promos: true, events: false, voucherExpiry: true, news: true };
  const remind = (member: MemberClient, { id }: { id: string }) => member.send('PUT', `/me/event-reminders/${id}`);

  async function change(event: { id: string }, changes: object | null) {
    await (changes ? staff.patch(`/staff/events/${event.id}`, changes) : staff.send('DELETE', `/staff/events/${event.id}`));
    await server.runJobs();
  }

  test.each([
    ['date', MOVED, 'New time or place: Story hour', 'Now 16 Jan 2027, 14:00 – 16:00 WITA · Atrium, East Mall.'],
    ['place', { locationText: 'Roof' }, 'New time or place: Story hour', '· Roof, East Mall.'],
    ['heart', null, 'Cancelled: Story hour', 'East Mall has cancelled'],
  ])('of %s is heard once by those who were told or set a reminder, in place of the old word', async (_name, changes, title, body) => {
    const fan = () => server.addMember({ interests: ['kids'] });
    const [told, both, optedOut] = [await fan(), await fan(), await fan()];
    const [reminded, stranger] = [await server.addMember({ notifPrefs: EVENTS_OFF }), await server.addMember()];
    const event = await addEvent();
    for (const member of [both, reminded, reminded]) await remind(member, event);
    await told.patch('/me', { interests: [] });
    await optedOut.patch('/me', { notifPrefs: EVENTS_OFF });
    await told.post('/me/notifications/read');
    const [earlier] = await heardBy(told, event);

    await change(event, changes);
    const heard = await Promise.all([told, both, reminded].map(member => heardBy(member, event)));
    expect(heard).toMatchObject(heard.map(() => [{ title, body: expect.stringContaining(body), readAt: null }]));
    expect(heard[0]![0]!.id).not.toBe(earlier!.id);
    await announceEvent(server.ctx, event.id);
    expect([await heardBy(told, event), await timesHeard([optedOut, stranger], event)]).toEqual([heard[0], [0, 0]]);
  });

  test('of words alone wakes nobody, and neither does archiving what is over', async () => {
    const [told, reminded] = [await server.addMember({ interests: ['kids'] }), await server.addMember()];
    const event = await addEvent();
    await change(event, MOVED);
    await remind(reminded, event);
    const [earlier] = await heardBy(told, event);
    await change(event, { ...EVENT, ...MOVED, title: 'Puppet hour', description: 'Tales.' });
    await server.travelDays(30);
    await change(event, null);
    await server.travelTo(START);
    expect(await heardBy(told, event)).toMatchObject([{ id: earlier!.id, title: 'New time or place: Puppet hour' }]);
    expect(await heardBy(reminded, event)).toEqual([]);
  });

  test('also replaces an announcement that the first release worded', async () => {
    const member = await server.addMember({ interests: ['kids'] });
    const event = await addEvent();
    await server.ctx.db
      .update(notifications)
      .set({ notice: null, title: 'For you', body: '9 Jan' })
      .where(eq(notifications.targetId, event.id));
    await change(event, MOVED);
    expect(await heardBy(member, event)).toMatchObject([{ body: expect.stringContaining('16 Jan') }]);
  });
});

test("staff edit only their own malls' events", async () => {
  const [west, event] = [await server.addStaff(WIB_MALL), await addEvent()];
  const own = (await west.post('/staff/events', { ...EVENT, mallId: WIB_MALL })).body;
  const answers = [
    await west.post('/staff/events', EVENT),
    await west.patch(`/staff/events/${event.id}`, { mallId: WIB_MALL }),
    await west.patch(`/staff/events/${own.id}`, { mallId: WITA_MALL }),
    await west.send('DELETE', `/staff/events/${event.id}`),
  ];
  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
});

test.each([{ endsAt: '2027-01-01T00:00:00Z' }, { mapNodeId: 'nowhere' }, { mallId: WIB_MALL }, { tags: ['sports'] }, { title: ' ' }])(
  'the change %j is refused',
  async changes => {
    const event = await addEvent({ mapNodeId: 'stage' });
    expect((await staff.patch(`/staff/events/${event.id}`, changes)).status).toBe(422);
    expect((await server.guest.get(`/events/${event.id}`)).body).toEqual(event);
  }
);

test('an announcement reaches more members than one step holds', async () => {
  const fan = { interests: ['lifestyle' as const], createdAt: server.now };
  await server.ctx.db.insert(members).values(Array.from({ length: 2_100 }, () => fan));
  const event = await addEvent({ tags: ['lifestyle'] });
  expect(await server.ctx.db.$count(notifications, eq(notifications.targetId, event.id))).toBe(2_100);
});
