import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ClaimToCheck } from '../../../domain/claims/reading';
import { type ReaderPoolOptions, startReaderPool } from './readerPool';
import type { ReceiptReader } from './ReceiptReader';

// Does what the photo's bytes say, and answers with its process id, its priority and the claim's number.
const OBEDIENT_READER = `
process.on('message', ({ photo, claim }) => {
  if (photo.toString() === 'crash') process.exit(3);
  if (photo.toString() === 'hang') return;
  process.send({ reading: { totalIdr: process.pid, heading: String(require('node:os').getPriority()), receiptNos: [claim.receiptNo] } });
});
process.send('ready');`;

const CLAIM: ClaimToCheck = { tenantNames: ['Kedai Senja'], receiptNo: 'A-1', purchaseDate: '2027-01-05', amountIdr: 50_000 };
const folder = mkdtempSync(join(tmpdir(), 'reader-pool-'));
const script = join(folder, 'reader.cjs');
writeFileSync(script, OBEDIENT_READER);

let pool: ReceiptReader;
const start = (options: Partial<ReaderPoolOptions> = {}) => (pool = startReaderPool({ processes: 1, threads: 1, script, ...options }));
const read = async (order: string, receiptNo = 'A-1') => (await pool.check(Buffer.from(order), { ...CLAIM, receiptNo })).reading;

afterEach(() => pool.close());
afterAll(() => rmSync(folder, { recursive: true }));

test('gives each of many checks its own answer, from no more processes than asked for', async () => {
  start({ processes: 2 });
  const numbers = ['1', '2', '3', '4', '5', '6', '7'];
  const readings = await Promise.all(numbers.map(number => read('photo', number)));
  expect(readings.flatMap(({ receiptNos }) => receiptNos)).toEqual(numbers);
  expect(new Set(readings.map(({ totalIdr }) => totalIdr)).size).toBe(2);
});

test('reads at a lower priority than the server', async () => {
  start();
  expect(Number((await read('photo')).heading)).toBeGreaterThanOrEqual(constants.priority.PRIORITY_BELOW_NORMAL);
});

test('fails only the check that crashed its process', async () => {
  start();
  const [crashed, next] = await Promise.allSettled([read('crash'), read('photo')]);
  expect(crashed).toMatchObject({ status: 'rejected', reason: { message: 'The receipt reader exited (3).' } });
  expect(next.status).toBe('fulfilled');
});

test('replaces a process that hangs', async () => {
  start({ timeoutMs: 8000 });
  const before = await read('photo');
  await expect(read('hang')).rejects.toThrow('no answer');
  expect((await read('photo')).totalIdr).not.toBe(before.totalIdr);
});

test('rejects running, waiting and later checks once closed', async () => {
  start();
  const pending = Promise.allSettled([read('hang'), read('photo')]);
  await pool.close();
  expect((await pending).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  await expect(read('photo')).rejects.toThrow('closed');
});
