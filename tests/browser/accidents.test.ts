import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from 'playwright-core';
import { addOffer } from '../api/promoFixtures';
import type { HttpMember } from '../support/httpClient';
import { until } from '../support/program';
import { DEMO_MALL, DESKTOP, expectText, PHONE, screenshot, setUpSite, tap } from './harness';

const site = setUpSite();
let staff: HttpMember;

/** Time for a stray tap's request to arrive, had it been sent. */
const AFTERMATH_MS = 500;

beforeAll(async () => {
  staff = await site.signIn('staff@example.com');
});

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).filter({ visible: true }).last();
const waitingCount = async (): Promise<number> => (await staff.get('/staff/receipts')).body.counts.waiting;

/** Acts every 250 ms by the page's own clock, which a busy machine can't stretch. */
async function inQuickSuccession(page: Page, acts: (() => Promise<unknown>)[]): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  for (const act of acts) {
    await act();
    await sleep(250);
    await page.clock.runFor(250);
  }
  await page.clock.resume();
  await sleep(AFTERMATH_MS);
}

/** A tap where the button stands now, whatever has come to stand there by then. */
async function tapAtPlaceOf(target: Locator): Promise<() => Promise<void>> {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return () => target.page().mouse.click(x + width / 2, y + height / 2);
}

const keepTapping = async (target: Locator, taps = 6) => inQuickSuccession(target.page(), Array(taps).fill(await tapAtPlaceOf(target)));

/** Fills the queue to at least two claims, and opens the first. */
async function openDesk(viewport = PHONE): Promise<Page> {
  const member = await site.newMember();
  while ((await waitingCount()) < 2) {
    const { jpegBase64, ...paper } = (await member.get(`/demo/sample-receipt?mallId=${DEMO_MALL}`)).body;
    const { id } = (await member.upload('/receipts', { ...paper, isUnreadable: true }, Buffer.from(jpegBase64, 'base64'))).body;
    await member.get(`/me/receipts/${id}?wait=20`);
  }
  const [first] = (await staff.get('/staff/receipts')).body.items;
  return site.open(`/app/staff/review?id=${first.id}`, { as: staff, viewport });
}

async function expectDecisions(count: number, act: () => Promise<unknown>): Promise<void> {
  const before = await waitingCount();
  await act();
  await until(async () => (await waitingCount()) <= before - count, 'the decision');
  expect(await waitingCount()).toBe(before - count);
}

test('taps after Approve decide nothing more, and the next claim can then be decided', async () => {
  const desk = await openDesk();
  await expectDecisions(1, () => keepTapping(button(desk, /^Approve/)));
  await expectDecisions(1, () => keepTapping(button(desk, /^Approve/), 1));
});

test('taps after "Reject claim" approve nothing, and nor does a double tap on Correct', async () => {
  const desk = await openDesk();
  await tap(desk, /^Reject$/);
  await tap(desk, 'The photo is too unclear to read', 'radio');
  await expectDecisions(1, () => keepTapping(button(desk, 'Reject claim')));

  const taps = [await tapAtPlaceOf(button(desk, /^Correct$/)), await tapAtPlaceOf(button(desk, /^Approve/))];
  await expectDecisions(0, () => inQuickSuccession(desk, taps));
});

test.each([
  ['pressed again and again', 'a', 'press'],
  ['held down', 'a', 'down'],
  ['held down on the button', 'Enter', 'down'],
] as const)('a key that is %s makes one decision', async (_how, key, action) => {
  const desk = await openDesk(DESKTOP);
  await button(desk, /^Approve/).click({ trial: true });
  await button(desk, /^Approve/).focus();
  const strokes = Array.from({ length: 6 }, () => () => desk.keyboard[action](key));
  await expectDecisions(1, () => inQuickSuccession(desk, [...strokes, () => desk.keyboard.up(key)]));
});

test('taps after Confirm confirm one unseen claim, though the next takes its place', async () => {
  const [{ id }] = (await staff.get('/staff/members?q=demo.newcomer@example.com')).body.items;
  const desk = await site.open(`/app/staff/people/${id}`, { as: staff });
  await keepTapping(desk.getByRole('button', { name: 'Confirm' }).first());
  expect((await staff.get(`/staff/members/${id}/unseen`)).body.totals.claims).toBe(2);
});

test('taps after Collect take one voucher of the several that a member may have', async () => {
  const period = { startsAt: new Date(Date.now() - 60_000).toISOString(), endsAt: new Date(Date.now() + 3_600_000).toISOString() };
  const promo = await addOffer(staff, { perMemberLimit: 5 }, { mallIds: [DEMO_MALL], ...period });
  const member = await site.newMember();
  const page = await site.open(`/app/promos/${promo.id}`, { as: member });
  await expectText(page, 'Collect voucher');
  // As on a slow network, the promo's new count comes well after the answer.
  await page.route(`/promos/${promo.id}`, route => sleep(1_000).then(() => route.continue()));
  await keepTapping(button(page, 'Collect voucher'));
  await expectText(page, 'Show my voucher');
  expect((await member.get('/me/vouchers')).body.items).toHaveLength(1);
});

test('an adjustment says what it will do, clears its errors, and starts from Add again', async () => {
  const member = await site.newMember('Adjusted Twice');
  await staff.post(`/staff/members/${member.id}/adjustments`, { points: 100, reason: 'Goodwill' });
  const page = await site.open(`/app/staff/members/${member.id}`, { as: staff });
  await tap(page, 'Adjust points');
  await tap(page, 'Take off', 'tab');
  await page.getByRole('textbox', { name: 'Points' }).fill('30');
  await tap(page, 'Take off 30 points');
  await expectText(page, 'Fill this in.');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Counted twice');
  await page.getByText('Fill this in.').waitFor({ state: 'detached' });
  await screenshot(page, 'adjust-take-off');
  await tap(page, 'Take off 30 points');
  await expectText(page, 'Balance 70');

  await tap(page, 'Adjust points');
  await page.getByRole('textbox', { name: 'Points' }).fill('50');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Sorry');
  await tap(page, 'Add 50 points');
  await expectText(page, 'Balance 120');
});
