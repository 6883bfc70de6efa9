import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { ClaimToCheck, Verdict } from '../../domain/claims/reading';
import { addMs, DAY_MS } from '../../domain/common/time';
import type { RoleChoice } from '../../domain/members/grant';
import { APPLICATION } from '../../server/commands/serving/application';
import { seedDemo } from '../../server/demo/seedDemo';
import { startSession } from '../../server/features/auth/sessions';
import { sessions } from '../../server/features/auth/tables';
import { findOrRegister } from '../../server/features/members/register';
import { grants, members } from '../../server/features/members/tables';
import type { Context } from '../../server/platform/context/Context';
import { programmeFrom } from '../../server/platform/context/programme';
import { type DatabaseConnection, single } from '../../server/platform/database/Database';
import { standInDelivery } from '../../server/platform/delivery/codeDelivery';
import { buildApp } from '../../server/platform/host/buildApp';
import { verifyAll } from '../../server/platform/host/Feature';
import { jobsOf, runNightly, runStarts, runSweeps } from '../../server/platform/host/schedule';
import { BossQueue } from '../../server/platform/jobs/BossQueue';
import { createLog } from '../../server/platform/log';
import { memoryMediaStore } from '../../server/platform/media/MediaStore';
import { parseSettings } from '../../server/platform/settings';
import type { Storage } from '../../server/platform/storage/storage';
import { type Client, clientOf } from './client';
import { addTestMalls } from './fixtures';
import { openTestDatabase } from './testDatabase';

const { features } = APPLICATION;

/** 12:00 WIB on a Wednesday. */
export const START = new Date('2027-01-06T05:00:00Z');

export type MemberClient = Client & { id: string; token: string };

/** What a perfect reader says of an honest claim. */
export const honestVerdict = (claim: ClaimToCheck): Verdict => ({
  match: claim.receiptNo !== null,
  reasons: claim.receiptNo === null ? ['no_number'] : [],
  reading: {
    totalIdr: claim.amountIdr,
    receiptNos: claim.receiptNo === null ? [] : [claim.receiptNo],
    purchaseDate: claim.purchaseDate,
    purchaseTime: null,
    heading: claim.tenantNames[0] ?? null,
  },
});

/** The real app on a fresh database, with a clock that the test moves and jobs that run when the test says so. */
export class TestServer {
  now = START;
  read: (photo: Buffer, claim: ClaimToCheck) => Promise<Verdict> = async (_photo, claim) => honestVerdict(claim);
  identify = APPLICATION.identify;
  ctx!: Context;
  app!: FastifyInstance;
  guest!: Client;
  stop!: () => Promise<void>;
  queue!: BossQueue;
  connection!: DatabaseConnection;

  /** Given `storage`, it starts on what that holds and adds nothing. */
  async start({ isDemo = false, storage }: { isDemo?: boolean; storage?: Storage } = {}): Promise<this> {
    const { connection, media } = storage ?? { connection: await openTestDatabase(), media: memoryMediaStore() };
    const log = createLog(process.env.TEST_LOG ? 'warn' : 'silent');
    this.connection = connection;
    this.queue = await BossQueue.open(connection, jobsOf(features), log);
    this.ctx = {
      db: connection.db,
      media,
      jobs: this.queue,
      reader: { capacity: 1, check: (photo, claim) => this.read(photo, claim), close: async () => undefined },
      codes: standInDelivery(),
      extraRedirectUris: [],
      programme: programmeFrom(parseSettings(), isDemo),
      log,
      vitals: { clockJumpMs: () => 0, freeBytes: () => undefined, isDiskFull: () => false },
      now: () => this.now,
    };
    if (!storage) await (isDemo ? seedDemo(this.ctx) : addTestMalls(this.ctx.db));
    await runStarts(this.ctx, features);
    this.app = await buildApp(this.ctx, { features, identify: (...asked) => this.identify(...asked) });
    this.guest = clientOf(this.app);
    this.stop = async () => {
      await this.app.close();
      await this.queue.close();
      await connection.close();
    };
    return this;
  }

  async clientFor(memberId: string): Promise<MemberClient> {
    const { token } = await startSession(this.ctx.db, memberId, this.now);
    return { ...clientOf(this.app, token), id: memberId, token };
  }

  async addMember(fields: Partial<typeof members.$inferInsert> = {}): Promise<MemberClient> {
    const member = single(
      await this.ctx.db
        .insert(members)
        .values({ name: 'Test Member', createdAt: this.now, ...fields })
        .returning()
    );
    return this.clientFor(member.id);
  }

  /** The accounts of one new person, on aliases of their mailbox. */
  async addPerson(accounts: number): Promise<MemberClient[]> {
    const mailbox = randomUUID();
    const register = (tag: number) => findOrRegister(this.ctx, { channel: 'email', address: `${mailbox}+${tag}@example.org` });
    return Promise.all(Array.from({ length: accounts }, async (_, tag) => this.clientFor((await register(tag)).id)));
  }

  /** A manager of these malls. */
  addStaff(...mallIds: string[]): Promise<MemberClient> {
    return this.addStaffWith(...mallIds.map(mallId => ({ mallId, role: 'manager' as const })));
  }

  async addStaffWith(...roles: (RoleChoice & { mallId: string })[]): Promise<MemberClient> {
    const staff = await this.addMember({ name: 'Test Staff' });
    for (const role of roles) await this.ctx.db.insert(grants).values({ ...role, memberId: staff.id });
    return staff;
  }

  /** Moves the clock and keeps everybody signed in. Assign `now` to let tokens age. */
  async travelTo(instant: Date | string): Promise<void> {
    this.now = new Date(instant);
    await this.ctx.db.update(sessions).set({ lastUsedAt: this.now });
  }

  travelDays(days: number): Promise<void> {
    return this.travelTo(addMs(this.now, days * DAY_MS));
  }

  /** As a restart with these variables would. */
  async changeSettings(variables: Record<string, string>): Promise<void> {
    this.ctx.programme = programmeFrom(parseSettings(variables), this.ctx.programme.isDemo);
    await runStarts(this.ctx, features);
  }

  /** What `ledger verify` would print. */
  verify(ctx = this.ctx): Promise<string[]> {
    return verifyAll(ctx, features);
  }

  /** Runs the sweeps once, then every job that is due. */
  async runJobs(): Promise<void> {
    await runSweeps(this.ctx, features);
    await this.queue.drain(this.ctx);
  }

  async runNightly(): Promise<void> {
    await runNightly(this.ctx, features);
    await this.queue.drain(this.ctx);
  }
}

/** One server for a test file. Each test starts at START with an honest reader, and adds the members and records that it needs. */
export function setUpServer(options?: Parameters<TestServer['start']>[0]): TestServer {
  const server = new TestServer();
  const { read } = server;
  beforeAll(() => server.start(options));
  beforeEach(() => {
    server.now = START;
    server.read = read;
  });
  afterAll(() => server.stop());
  return server;
}
