import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { balanceOf, claimsOn } from '../../../tests/api/claims';
import { WIB_MALL, WITA_MALL } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { prove } from '../../../tests/api/proveAddress';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { scratchFolder, until } from '../../../tests/support/program';
import { workbookOf } from '../../../tests/support/workbook';
import { oneTimeCodes } from '../../features/auth/tables';
import { memberImports, members, personKey, personLinks } from '../../features/members/tables';
import { notifications } from '../../features/notifications/tables';
import { pointTxns } from '../../features/points/tables';
import { auditLog } from '../../platform/audit/tables';
import { packagePath } from '../../platform/paths';
import { importMembers, type MemberImport } from './importMembers';
import { ROWS_PER_STEP } from './steps';

const server = setUpServer();
const { settled } = claimsOn(server);
const folder = scratchFolder();
const HEADER = 'name,email,phone,birth date,points,expires,tier points';
let [tests, files] = [100, 0];

beforeEach(() => void tests++);
afterEach(async () => expect(await server.verify()).toEqual([]));
afterAll(folder.remove);

// Each test has addresses of its own.
const email = (who: number | string) => `t${tests}m${who}@example.org`;
const phone = (who: number) => `0812${tests}5${String(who).padStart(4, '0')}`;

async function load(content: string | Buffer, options?: MemberImport) {
  const file = join(folder.path, `list-${++files}`);
  await writeFile(file, content);
  return importMembers(server.ctx, file, options);
}
const loadRows = (rows: string[], options?: MemberImport) => load([HEADER, ...rows].join('\n'), options);
const refusalOf = (rows: string[]) => loadRows(rows).catch((error: Error) => error.message.split('\n'));

const signIn = async (address: string) => server.clientFor((await prove(server.guest, '/auth/otp', address)).memberId);
const profileOf = async (address: string) => (await (await signIn(address)).get('/me')).body;
const historyOf = async (member: MemberClient, language = 'en') =>
  (await member.get('/me/history', { 'accept-language': language })).body.items;
const stored = () => Promise.all([members, personLinks, pointTxns, memberImports, notifications].map(table => server.ctx.db.$count(table)));

async function expectNothingStored<Result>(work: () => Promise<Result>): Promise<Result> {
  const before = await stored();
  const result = await work();
  expect(await stored()).toEqual(before);
  return result;
}

describe('a list', () => {
  test('like the example is imported into the first mall by name, and audited', async () => {
    expect(await importMembers(server.ctx, packagePath('docs/examples/members.csv'))).toEqual([
      'Members: 4 added, 0 updated, 0 unchanged.',
      'Opening balances: 9,870 points and 6,650 tier points, in the books of East Mall.',
    ]);
    expect(await server.ctx.db.select().from(auditLog).where(eq(auditLog.action, 'members.import'))).toMatchObject([
      { staffId: null, mallIds: [WITA_MALL], details: { added: 4, updated: 0, points: 9_870, tierPoints: 6_650 } },
    ]);
  });

  test('as an office saves it lets the member sign in, by either address, to their points and tier', async () => {
    const header = 'No;Nama Lengkap;E-mail;No. HP;Tgl Lahir;Saldo Poin;Berlaku s/d;Poin Level';
    const row = `1;Dewi  Lestari;${email(1).toUpperCase()};${phone(1).slice(1)};05/03/1990;8.250;30/06/2027;5.400`;
    const report = await load(`DAFTAR MEMBER;;\r\n;;\r\n${header}\r\n\r\n${row}\r\nJumlah;;;;;8.250\r\n`, { mallId: WIB_MALL });
    expect(report).toEqual(['Members: 1 added, 0 updated, 0 unchanged.', expect.stringContaining('West Mall'), 'Ignored columns: "No"']);

    const member = await signIn(phone(1));
    const standing = { pointsBalance: 8_250, pointsEarned12m: 5_400, tier: 'platinum' };
    expect(await profileOf(email(1))).toMatchObject({ id: member.id, name: 'Dewi Lestari', birthDate: '1990-03-05', ...standing });
    const entry = { type: 'adjust', points: 8_250, expiresAt: '2027-06-30', mallId: WIB_MALL, opening: { tierPoints: 5_400 } };
    expect(await historyOf(member)).toMatchObject([{ ...entry, reason: 'Brought over from the earlier member program' }]);
    expect(await historyOf(member, 'id')).toMatchObject([{ reason: 'Dipindahkan dari program member sebelumnya' }]);
  });

  test('in a workbook is read from real numbers and dates', async () => {
    const row = ['Budi', null, Number(phone(1)), new Date('1985-11-04'), 120, new Date('2027-02-03'), 1_000];
    await load(await workbookOf({ Member: [['Daftar member'], [], HEADER.split(','), row] }));
    expect(await profileOf(phone(1))).toMatchObject({ birthDate: '1985-11-04', pointsBalance: 120, tier: 'gold' });
    expect(await historyOf(await signIn(phone(1)))).toMatchObject([{ expiresAt: '2027-02-03' }]);
  });

  test('with bad rows names each with its causes, and changes nothing', async () => {
    const rows = [`A,${email(1)},${phone(1)}`, 'B,,"6,28126E+12",,8.25', '', `C,${email('1+mall')}`, `D,,${phone(1).slice(1)}`, 'E,,,,5'];
    expect(await expectNothingStored(() => refusalOf(rows))).toEqual([
      expect.stringMatching(/^Row 3: phone "6,28126E\+12" has been rounded by Excel.*; points "8.25" is not a whole number/),
      'Row 5: has the same mailbox as row 2; a person has one row',
      'Row 6: has the same phone number as row 2; a person has one row',
      'Row 7: has no e-mail address or phone number to sign in with',
      'Nothing was imported.',
    ]);
  });

  test('that fails after its first rows were written leaves nothing behind', async () => {
    const rows = Array.from({ length: ROWS_PER_STEP + 1 }, (_, who) => `M,${email(who)},,,1`);
    const onProgress = (line: string) => {
      if (line.startsWith('Added')) throw new Error(line);
    };
    await expectNothingStored(() => expect(loadRows(rows, { onProgress })).rejects.toThrow('Added 2,000 of 2,001 rows'));
  });

  test('on a dry run is reported as it would be imported', async () => {
    await signIn(email(2));
    const csv = `email,poin\n${email(1)},\n${email(2)},15`;
    const [first, ...rest] = await expectNothingStored(() => load(csv, { isDryRun: true }));
    expect(first).toBe('Dry run, nothing was saved. Members would be: 1 added, 1 updated, 0 unchanged.');
    expect(rest).toEqual([
      expect.stringContaining('15 points'),
      'Columns not found: name, phone, birth date, expires, tier points',
      'No points, since the cell is empty: row 2',
    ]);
    expect(await load(csv)).toEqual(['Members: 1 added, 1 updated, 0 unchanged.', ...rest]);
  });

  test('is refused when it is too large, has no addresses, or names no mall', async () => {
    const large = join(folder.path, 'large');
    await writeFile(large, '').then(() => truncate(large, 33 * 1024 * 1024));
    await expect(importMembers(server.ctx, large)).rejects.toThrow('larger than 32 MB');
    await expect(load(`email${'\na'.repeat(200_001)}`)).rejects.toThrow('more than 200,000 rows');
    await expect(load('nama,poin\nA,1')).rejects.toThrow('the column "email" or "phone" is missing');
    await expect(load('', { mallId: 'north' })).rejects.toThrow('There is no mall "north". Malls: east, west.');
  });
});

describe('the date 03/05/1990', () => {
  const beside = (...others: string[]) => [`A,${email(0)},,03/05/1990`, ...others.map((dates, who) => `B,${email(who + 1)},,${dates}`)];

  test.each([
    [['25/12/1980'], '1990-05-03'],
    [['12/25/1980'], '1990-03-05'],
    [[',,12/31/2027'], '1990-03-05'],
    [['25/12/1980,,12/31/2027'], '1990-05-03'],
  ])('beside %j is %s', async (others, birthDate) => {
    await loadRows(beside(...others));
    expect(await profileOf(email(0))).toMatchObject({ birthDate });
  });

  test.each([[[]], [['25/12/1980', '12/25/1980']]])('beside %j is refused until --dates settles it', async others => {
    await expect(loadRows(beside(...others))).rejects.toThrow(/^Row 2: birth date "03\/05\/1990" could have .* --dates day-first/);
    await loadRows(beside(...others), { dateOrder: 'month-first' });
    expect(await profileOf(email(0))).toMatchObject({ birthDate: '1990-03-05' });
  });
});

describe('a second run', () => {
  const rows = () => [1, 2, 3].map(who => `M,${email(who)},${phone(who)},,1500,2030-01-31,1200`).concat(`N,${email(4)}`);
  const withNewRow = async () => (await loadRows([...rows(), `O,${email(5)},,,7`])).slice(0, 2);
  const ONLY_THE_NEW_ROW = ['Members: 1 added, 0 updated, 4 unchanged.', expect.stringContaining(' 7 points and 0 tier points')];

  beforeEach(() => loadRows(rows()));

  test('adds nothing when the list was sorted and saved anew', async () => {
    const cells = [3, 2, 1].map(who => [1_200, new Date('2030-01-31'), '1.500', Number(phone(who)), email(who)]);
    const sheet = [['Poin Tier', 'Kedaluwarsa', 'Poin', 'HP', 'Email'], [null, null, null, null, email(4)], ...cells];
    const report = await expectNothingStored(async () => load(await workbookOf({ sheet })));
    expect(report).toEqual(expect.arrayContaining(['Members: 0 added, 0 updated, 4 unchanged.', 'This list was imported on 2027-01-06.']));
  });

  test('adds only its new rows, after members spent their points, changed both addresses, or left and came back', async () => {
    const [spender, mover, leaver, gone] = await Promise.all([1, 2, 3, 4].map(who => signIn(email(who))));
    await pointsDesk(server.ctx, spender!.id).spend(1_500);
    for (const address of [email(9), phone(9)]) await prove(mover!, '/me/contact', address);
    for (const member of [leaver!, gone!]) await member.post('/me/deletion');
    await server.runNightly();
    const returned = await signIn(phone(3));

    await expectNothingStored(() => loadRows(rows()));
    expect(await withNewRow()).toEqual(ONLY_THE_NEW_ROW);
    expect(await profileOf(phone(9))).toMatchObject({ id: mover!.id, email: email(9), pointsBalance: 1_500 });
    expect([await balanceOf(spender!), await balanceOf(returned)]).toEqual([0, 0]);
  });

  test('brings nobody back once the link to their deleted account has gone', async () => {
    const member = await signIn(email(1));
    await member.post('/me/deletion');
    await server.travelDays(400);
    await server.runNightly();
    expect(await server.ctx.db.$count(personLinks, eq(personLinks.memberId, member.id))).toBe(0);
    await expectNothingStored(() => loadRows(rows()));
  });

  test('names the rows whose points have changed, and credits only a member who had none', async () => {
    expect(await loadRows([`M,,${phone(1)},,9999`, `N,${email(4)},,,40`], { mallId: WIB_MALL })).toEqual([
      'Members: 0 added, 1 updated, 1 unchanged.',
      expect.stringContaining(' 40 points'),
      'Imported before with other points, and left as they are: row 2',
    ]);
  });

  test('at the same moment adds its new row once', async () => {
    expect(await Promise.all([withNewRow(), withNewRow()])).toContainEqual(ONLY_THE_NEW_ROW);
    expect(await profileOf(email(5))).toMatchObject({ pointsBalance: 7 });
  });
});

describe('a member who has registered', () => {
  test('gets the points on top of their own, and keeps their details and their ways to sign in', async () => {
    const member = await signIn(email(1));
    await member.patch('/me', { name: 'Own Name' });
    await pointsDesk(server.ctx, member.id).earn(600);
    await loadRows([`Listed Name,${email(1)},${phone(1)},1990-03-05,100,,400`]);
    const standing = { pointsBalance: 700, pointsEarned12m: 1_000, tier: 'gold' };
    expect(await profileOf(email(1))).toMatchObject({ name: 'Own Name', birthDate: null, phone: null, ...standing });
    expect(await historyOf(member)).toMatchObject([{ opening: { tierPoints: 400 } }, { type: 'earn', opening: null }]);
    await expectNothingStored(() => loadRows([`Listed Name,,${phone(1)},,100`]));
  });

  test('under an alias of the mailbox is found, and gets the name that they never entered', async () => {
    const member = await signIn(email('1+mall'));
    await loadRows([`Listed Name,${email(1)},,1990-03-05,100`]);
    expect((await member.get('/me')).body).toMatchObject({ name: 'Listed Name', birthDate: '1990-03-05', pointsBalance: 100 });
    expect(await historyOf(member)).toMatchObject([{ opening: { tierPoints: 0 } }]);
  });

  test('before accounts had links is found too', async () => {
    const member = await server.addMember({ email: email(1) });
    await server.ctx.db.update(personKey).set({ hasLinkedAll: false });
    await loadRows([`A,${email(1)},,,100`]);
    expect(await balanceOf(member)).toBe(100);
  });

  test('and owes points pays them off first', async () => {
    const member = await signIn(email(1));
    const desk = pointsDesk(server.ctx, member.id);
    const receiptId = await desk.earn(30);
    await desk.adjust(-30);
    await desk.reverse(receiptId);
    await loadRows([`A,${email(1)},,,100`]);
    expect((await member.get('/me/points')).body).toMatchObject({ balance: 70, debt: 0 });
  });

  test('and then asked for deletion is left out', async () => {
    await (await signIn(email(1))).post('/me/deletion');
    const report = await expectNothingStored(() => loadRows([`A,${email(1)},${phone(1)},,100`]));
    expect(report).toContain('Members left out, since they asked for deletion: row 2');
  });

  test('twice, or who has two rows, is refused by the row', async () => {
    await Promise.all([signIn(email(1)), signIn(phone(1))]);
    await prove(await signIn(email(2)), '/me/contact', phone(2));
    const rows = [`A,${email(1)},${phone(1)},,10`, `B,${email(2)},,,10`, `B,,${phone(2)},,10`, `C,${email(3)},,,10`];
    expect(await expectNothingStored(() => refusalOf(rows))).toEqual([
      `Row 2: fits several accounts (+62${phone(1).slice(1)}, ${email(1)}); keep the address of only one`,
      expect.stringMatching(/^Row 4: is for the same account as row 3/),
      'Nothing was imported.',
    ]);
  });

  // The embedded database lets nobody in during the import.
  (process.env.TEST_DATABASE_URL ? test : test.skip)('during the import stops it, with a word of what to do', async () => {
    const { db } = server.ctx;
    const { refusal } = await db.transaction(async tx => {
      await tx.insert(members).values({ email: email(1), createdAt: server.now });
      const refusal = refusalOf([`A,${email(1)},,,10`]);
      const waitsForThis = sql`transactionid = pg_current_xact_id()::xid and not granted`;
      await until(() => tx.$count(sql`pg_locks`, waitsForThis), 'the import to reach the address');
      return { refusal };
    });
    expect(await refusal).toEqual([expect.stringContaining('Run the import again'), 'Nothing was imported.']);
  });
});

describe('imported points', () => {
  test('expire on their day or after a point life, and those that already have are left out', async () => {
    const report = await loadRows([`A,${email(1)},,,10,2027-01-06`, `B,${email(2)},,,20`, `C,${email(3)},,,30,2027-01-05,1000`]);
    expect(report).toContain('Points left out, since they have expired: row 4');
    expect(await profileOf(email(3))).toMatchObject({ pointsBalance: 0, tier: 'gold' });
    expect(await historyOf(await signIn(email(2)))).toMatchObject([{ expiresAt: '2028-01-06' }]);
    const member = await signIn(email(1));
    expect(await balanceOf(member)).toBe(10);
    await server.travelDays(1);
    expect(await historyOf(member)).toMatchObject([{ type: 'expire', points: -10, balanceAfter: 0 }, { points: 10 }]);
  });

  test.each([0, 40])('keep the tier for twelve months, with a balance of %i', async points => {
    await loadRows([`A,${email(1)},,,${points},2027-02-01,5000`]);
    const member = await signIn(email(1));
    const tierDrop = { on: '2028-01-07', to: 'silver' };
    expect((await member.get('/me/points')).body).toMatchObject({ balance: points, tier: 'platinum', tierDrop });
    await server.travelDays(365);
    expect((await member.get('/me/points')).body).toMatchObject({ balance: 0, tier: 'platinum' });
    await server.travelDays(1);
    expect((await member.get('/me/points')).body).toMatchObject({ pointsEarned12m: 0, tier: 'silver' });
  });

  test('send nobody a code or a notification, not even of a new tier', async () => {
    await signIn(email(1));
    const sent = () => Promise.all([notifications, oneTimeCodes].map(table => server.ctx.db.$count(table)));
    const before = await sent();
    await loadRows([`A,${email(1)},,,10,,1000`, `B,,${phone(2)},,10,2027-01-10,5000`]);
    await server.runJobs();
    expect(await sent()).toEqual(before);
  });

  test("add the spending behind their tier points to the person's allowance, past the limit per receipt, for twelve months", async () => {
    await loadRows([`A,${email(1)},,,0,,1500`]);
    const alias = await signIn(email('1+other'));
    const statusOf = async (amountIdr: number) => (await settled(alias, { amountIdr })).status;
    const staff = await server.addStaff(WIB_MALL);
    const signs = async () => JSON.stringify((await staff.get('/staff/worth-a-look')).body.items);
    for (const amountIdr of [1_000_000, 2_000_000, 5_000_000]) expect(await statusOf(amountIdr)).toBe('auto_approved');
    expect(await signs()).not.toContain('near_allowance');
    expect([await statusOf(10_000_000), await statusOf(50_000)]).toEqual(['auto_approved', 'in_review']);
    expect(await signs()).toContain('near_allowance');
    await server.travelDays(366);
    expect([await statusOf(3_000_001), await statusOf(3_000_000)]).toEqual(['in_review', 'auto_approved']);
  });
});
