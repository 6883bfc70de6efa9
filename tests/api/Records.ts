import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { AUTHORIZE_PATH } from '../../domain/api/auth';
import { SIGNED_IN_PATH } from '../../domain/api/webApp';
import { BRAND } from '../../domain/brand/brand';
import { duplicateKey } from '../../domain/claims/claim';
import { addMs, DAY_MS } from '../../domain/common/time';
import { issueAuthorizationCode } from '../../server/features/auth/authorization';
import { receipts } from '../../server/features/receipts/tables';
import { tickets } from '../../server/features/support/tables';
import { learnSpecimen } from '../../server/features/tills/specimens';
import { sha256 } from '../../server/platform/secrets';
import { formWithImage } from '../support/httpClient';
import { addressOf, asText, exampleOf, type Fields, type Operation } from '../support/openApi';
import type { Client } from './client';
import { anyPhoto, WIB_CAFE, WIB_MALL } from './fixtures';
import { pointsDesk } from './pointsDesk';
import { addOffer, addPromo, addTemplate, collect, PROMO } from './promoFixtures';
import type { MemberClient, TestServer } from './testServer';
import { printedBy, TILLS } from './tillFixtures';

/** In the text of whatever only the owner and the mall's staff may see. */
export const PRIVATE = 'Confidential';
/** In the text of whatever guests may not see. */
export const FOR_MEMBERS = 'Insiders';

export interface Call {
  id: string;
  query: Fields;
  body?: unknown;
  headers?: Record<string, string>;
}

const PERIOD = { startsAt: PROMO.startsAt, endsAt: PROMO.endsAt };
const PLACE = { mallId: WIB_MALL, mallIds: [WIB_MALL], floor: 'G' };
const anyAddress = () => `${randomUUID()}@example.org`;

/** One member and one mall with records of every kind, and a valid call of each route on them. */
export class Records {
  private constructor(
    private readonly server: TestServer,
    readonly owner: MemberClient,
    readonly staff: MemberClient,
    readonly photo: Buffer
  ) {}

  /** Adds two of each, so that every list has a second page. */
  static async add(server: TestServer): Promise<Records> {
    const owner = await server.addMember({ name: `${PRIVATE} Owner`, email: `${PRIVATE.toLowerCase()}@example.org`, mallId: WIB_MALL });
    const records = new Records(server, owner, await server.addStaff(WIB_MALL), await anyPhoto());
    const kinds = [...records.makers.map(([, add]) => add), () => records.usedVoucher()];
    for (const add of [...kinds, ...kinds]) await add();
    await server.runJobs();
    return records;
  }

  private async create(client: Client, path: string, fields?: object): Promise<string> {
    const { status, body } = await client.post(path, fields);
    if (status >= 300) throw new Error(`${path} answered ${status}: ${body.reason}`);
    return body.id;
  }

  private async receiptFields() {
    const imageKey = `receipt-${PRIVATE}-${randomUUID()}.jpg`;
    await this.server.ctx.media.put(imageKey, this.photo);
    return { imageKey, receiptNo: `${PRIVATE}-${randomUUID()}` };
  }

  private async claim() {
    const fields = await this.receiptFields();
    return { ...fields, id: await pointsDesk(this.server.ctx, this.owner.id).claim({ ...fields, sentToReviewAt: this.server.now }) };
  }

  private async unseenClaim() {
    return pointsDesk(this.server.ctx, this.owner.id).earn(10, {
      ...(await this.receiptFields()),
      status: 'auto_approved',
      isSpotCheck: true,
    });
  }

  /** The owner's other claims become yesterday's, so that the daily limit leaves room for it. */
  private async refusedClaim() {
    const { ctx, now } = this.server;
    await ctx.db
      .update(receipts)
      .set({ createdAt: addMs(now, -DAY_MS) })
      .where(eq(receipts.memberId, this.owner.id));
    const refused = { status: 'rejected', isRefused: true, rejectCode: 'already_submitted' } as const;
    const fields = await this.receiptFields();
    return pointsDesk(ctx, this.owner.id).claim({ ...fields, ...refused, numberKey: duplicateKey(fields.receiptNo) });
  }

  /** As a write that answered with a claim leaves it. */
  private async uploadKey() {
    const key = randomUUID();
    await this.owner.post(`/me/receipts/${(await this.claim()).id}/withdraw`, undefined, { 'idempotency-key': key });
    return key;
  }

  private async suspendedMember() {
    const { id } = await this.server.addMember();
    await this.create(this.staff, `/staff/members/${id}/suspend`, { reason: 'Forgery' });
    return id;
  }

  /** A till with one specimen. */
  async till() {
    const paper = { tenantId: await this.tenant(), receiptNo: 'KB-4821', purchaseDate: '2027-01-06', amountIdr: 235_000 };
    return learnSpecimen(this.server.ctx, paper, this.photo, printedBy(TILLS.first, paper));
  }

  private tenant() {
    return this.create(this.staff, '/staff/tenants', { ...PLACE, name: randomUUID(), category: 'fashion', unit: 'Atrium' });
  }

  private async voucher() {
    return (await collect(this.owner, await addOffer(this.staff))).body;
  }

  private async usedVoucher() {
    const { code } = await this.voucher();
    await this.create(this.staff, '/staff/vouchers/redeem', { code, tenantId: WIB_CAFE });
    return code;
  }

  /** A member may have only so many open, so the ones before it are closed. */
  private async ticket() {
    await this.server.ctx.db.update(tickets).set({ status: 'closed' }).where(eq(tickets.memberId, this.owner.id));
    return this.create(this.owner, '/tickets', { topic: 'technical', message: PRIVATE });
  }

  private async notification() {
    const text = { en: 'News', id: 'Kabar' };
    await this.create(this.staff, '/staff/news', { ...PLACE, title: text, body: text });
    await this.server.runJobs();
    return (await this.owner.get('/me/notifications')).body.items[0].id;
  }

  private reward(fields: object = {}) {
    return this.create(this.staff, '/staff/rewards', {
      ...PLACE,
      ...PERIOD,
      kind: 'gift',
      title: 'Mug',
      costPoints: 1,
      stock: 99,
      ...fields,
    });
  }

  private async draw() {
    const id = await this.reward({ kind: 'draw_entry', drawName: 'Grand draw', drawClosesAt: PERIOD.endsAt });
    return (await this.owner.post(`/rewards/${id}/redeem`)).body.drawId;
  }

  /** What the parameter in a path names: the first pattern that fits adds a new one. */
  private readonly makers: [RegExp, () => Promise<string>][] = [
    [/receipts\/.*\/reverse/, async () => pointsDesk(this.server.ctx, this.owner.id).earn(100, await this.receiptFields())],
    [/receipts\/.*\/confirm/, () => this.unseenClaim()],
    [/receipts\/.*\/take-up/, () => this.refusedClaim()],
    [/uploads\/|writes\//, () => this.uploadKey()],
    [/receipts\//, async () => (await this.claim()).id],
    [/media\//, async () => (await this.claim()).imageKey],
    [
      /confirmations\//,
      () => this.create(this.staff, `/staff/members/${this.owner.id}/adjustments`, { points: 9_000, reason: `${PRIVATE} ${randomUUID()}` }),
    ],
    [/grants\//, () => this.create(this.staff, '/staff/grants', { ...PLACE, email: anyAddress(), role: 'auditor' })],
    [/malls\//, async () => WIB_MALL],
    [/members\/.*\/unseen/, () => this.unseenClaim().then(() => this.owner.id)],
    [/PATCH .*members\/|members\/.*\/(suspend|looked-at|move|deletion)/, async () => (await this.server.addMember()).id],
    [/members\/.*\/reinstate/, () => this.suspendedMember()],
    [/members\//, async () => this.owner.id],
    [/tenants\//, () => this.tenant()],
    [/tills\//, async () => (await this.till()).id],
    [/staff\/promos\/\{id\}$/, async () => (await addPromo(this.staff, { title: PRIVATE, status: 'draft' })).id],
    [/promos\//, async () => (await addOffer(this.staff, { title: FOR_MEMBERS }, { title: FOR_MEMBERS, memberOnly: true })).id],
    [/voucher-templates\//, async () => (await addTemplate(this.staff, { title: PRIVATE })).id],
    [/vouchers\//, async () => (await this.voucher()).id],
    [/rewards\//, () => this.reward()],
    [/draws\//, () => this.draw()],
    [
      /event(s|-reminders)\//,
      () => this.create(this.staff, '/staff/events', { ...PLACE, ...PERIOD, title: 'Fair', description: '', locationText: 'Atrium' }),
    ],
    [/tickets\//, () => this.ticket()],
    [/notifications\//, () => this.notification()],
  ];

  /** The codes that signing in, or confirming the caller's new address, has to quote. */
  private async secretsFor(path: string, caller: Client): Promise<Fields> {
    const newCode = async (from: string) => ({ ...(await caller.post(from, { email: anyAddress() })).body, code: '000000' });
    if (path === '/auth/otp/verify') return newCode('/auth/otp/request');
    if (path === '/me/contact/verify') return newCode('/me/contact/request');
    const [codeVerifier, redirectUri] = [randomUUID(), `${BRAND.linkScheme}://${SIGNED_IN_PATH}`];
    const codeChallenge = sha256(codeVerifier);
    if (path === AUTHORIZE_PATH) return { redirect_uri: redirectUri, code_challenge: codeChallenge, address: anyAddress() };
    if (path === '/deletion') return { address: anyAddress() };
    if (path !== '/auth/token') return {};
    const memberId = (await this.server.addMember()).id;
    return { codeVerifier, redirectUri, code: await issueAuthorizationCode(this.server.ctx, { memberId, codeChallenge, redirectUri }) };
  }

  /** On a record of its own, which no earlier call has changed. */
  async validCall({ name, path, query, body }: Operation, caller: Client = this.owner): Promise<Call> {
    const add = path.includes('{') ? this.makers.find(([pattern]) => pattern.test(name))?.[1] : async () => '';
    if (!add) throw new Error(`Add a maker for the record that ${name} names.`);
    const known: Fields = {
      ...PLACE,
      ...PERIOD,
      tenantId: WIB_CAFE,
      purchaseDate: '2027-01-06',
      amountIdr: 235_000,
      receiptNo: randomUUID(),
      email: anyAddress(),
      ...(await this.secretsFor(path, caller)),
      ...(/reject|reverse/.test(path) && { reason: 'Refunded' }),
      ...(path.includes('receipts') && { version: 1 }),
      ...(path === '/staff/news' && { title: { id: 'Kabar' }, body: { id: 'Baik' } }),
      ...(path.includes('members') && { q: PRIVATE }),
      ...(/vouchers\/undo/.test(path) && { code: await this.usedVoucher() }),
      ...(/vouchers\/(redeem|check)/.test(path) && { code: (await this.voucher()).code }),
    };
    return { id: await add(), query: exampleOf(query, known) as Fields, body: body && exampleOf(body, known) };
  }

  /** Who may make the call. Writes that could sign the owner out, or use up a daily limit, go to a new member. */
  async rightfulCaller({ access, method, path }: Operation): Promise<MemberClient> {
    if (access === 'staff') return this.staff;
    return method === 'GET' || path.includes('{') ? this.owner : this.server.addMember();
  }

  send(caller: Client, operation: Operation, { id, query, body, headers }: Call) {
    const address = addressOf(operation, id, query);
    if (body === undefined) return caller.send(operation.method, address, undefined, headers);
    if (!operation.isMultipart)
      return caller.send(operation.method, address, JSON.stringify(body), { 'content-type': 'application/json', ...headers });
    const fields = Object.entries(body ?? {}).flatMap(([name, value]) => (name === 'image' ? [] : [[name, asText(value)]]));
    return caller.send(operation.method, address, formWithImage(Object.fromEntries(fields), this.photo), headers);
  }
}
