import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import type { Prefill } from '../domain/claims/reading';
import type { Receipt } from '../domain/claims/receipt';
import { prefillFromPage } from '../reader/prefill';
import { cacheRows } from '../repositories/cacheRows';
import { claimRows } from '../repositories/claimRows';
import { restoreServerClock, serverClock } from '../services/api/serverClock';
import { dropEntries } from '../services/cache/entries';
import { invalidateWatched } from '../services/cache/resources';
import { draftFromPicture, drafts, loadDraft } from '../services/claims/draft';
import { forgetClaimsOf, startClaims } from '../services/claims/startClaims';
import { stopWatching } from '../services/claims/submission';
import { readReceipt } from '../services/reading/receiptReading';
import { startSession } from '../services/session/session';
import { hintFor, TILLS } from '../tests/api/tillFixtures';
import { cachedPicture, receiptOf } from '../tests/app/claims';
import { fakeApi, refusal, type Reply } from '../tests/app/fakeApi';
import { typedPage } from '../tests/receipts/typedPage';
import { ScanScreen } from './ScanScreen';

const mockNavigate = jest.fn();
const mockTenants = {
  items: [
    { id: 'cafe', name: 'Kedai Barat', unit: 'G-01', category: 'culinary', aliases: [], earnsOn: 'sales' },
    { id: 'bank', name: 'Bank Barat', unit: 'G-02', category: 'lifestyle', aliases: [], earnsOn: 'nothing' },
  ],
};

const mockChooseMall = jest.fn();
const mockMalls = [
  { id: 'west', name: 'West Mall', timeZone: 'Asia/Jakarta' },
  { id: 'east', name: 'Plaza Timur', timeZone: 'Asia/Makassar' },
];

jest.mock('@react-navigation/native', () => ({
  NavigationContext: require('react').createContext(undefined),
  useNavigation: () => ({ navigate: mockNavigate }),
  useNavigationState: () => true,
}));
jest.mock('@react-navigation/bottom-tabs', () => ({ BottomTabBarHeightContext: require('react').createContext(0) }));
jest.mock('../hooks/malls/useMall', () => ({
  useMall: () => ({ mall: mockMalls[0], malls: mockMalls, chooseMall: mockChooseMall, zoneOf: () => 'Asia/Jakarta' }),
}));
jest.mock('../hooks/directory/useTenants', () => ({ useTenants: () => mockTenants }));
jest.mock('../hooks/programme/useProgramme', () => ({
  useProgramme: () => ({ isDemo: false }),
  useLimits: () => require('../domain/programme/limits').DEFAULT_LIMITS,
}));
jest.mock('../components/zoom/ZoomView', () => ({ ZoomView: ({ children }: { children: unknown }) => children }));
jest.mock('../services/photos/preparePhoto', () => ({ preparePhoto: async (uri: string) => ({ uri, width: 1200, height: 1600 }) }));
jest.mock('../services/reading/receiptReading', () => ({ prepareReading: async () => undefined, readReceipt: jest.fn() }));
jest.mock('expo-notifications', () => require('../tests/app/fakeNotifications').fakeNotifications);
jest.mock('expo-camera', () => ({
  PermissionStatus: { DENIED: 'denied' },
  Camera: { requestCameraPermissionsAsync: jest.fn(() => new Promise(() => undefined)) },
}));

const read = <Value,>(value: Value, confidence = 0.95) => ({ value, confidence, box: { x: 0.1, y: 0.1, width: 0.3, height: 0.02 } });
const CLEAN: Prefill = {
  tenantId: read('cafe'),
  receiptNo: read('INV-7'),
  purchaseDate: read('2027-01-05'),
  totalIdr: read(235_000),
  problem: null,
};

const UNDESCRIBED = { description: '', mapNodeId: null, hours: {}, logoKey: null, outletText: null, archivedAt: null };
const EASTERN = { ...mockTenants.items[0], ...UNDESCRIBED, floor: 'G', id: 'boutique', mallId: 'east', name: 'Butik Seruni' };

let claimsLeft: number;
let answer: Reply;
let hints: Reply | Promise<Reply>;
let claimsSent: { key: unknown; fields: Record<string, unknown> }[];
let requests: ReturnType<typeof fakeApi>;
let stop: () => void;

const runPendingWork = () => act(() => jest.advanceTimersByTimeAsync(0));
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

async function press(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await runPendingWork();
}

async function openForm(reading: Prefill | null | Promise<Prefill>) {
  jest.mocked(readReceipt).mockImplementation(async () => reading);
  await draftFromPicture(cachedPicture());
  render(<ScanScreen />);
  await runPendingWork();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T05:00:00Z') });
  claimsLeft = 10;
  answer = { data: receiptOf({ tierGained: 'gold' }) };
  hints = { data: { items: [], nextCursor: null } };
  claimsSent = [];
  requests = fakeApi(({ url, data, headers }) => {
    const date = 'Wed, 06 Jan 2027 05:00:00 GMT';
    if (url === '/me/claim-allowance') return { data: { claimsLeft, resetsAt: '2027-01-06T17:00:00.000Z' }, headers: { date } };
    if (url === '/tenants?mallId=east') return { data: { items: [EASTERN], nextCursor: null } };
    if (url === '/malls/west/till-hints') return hints;
    if (url === '/receipts') claimsSent.push({ key: headers['Idempotency-Key'], fields: Object.fromEntries(data) });
    return answer;
  });
  await startSession('token', 'ani');
  stop = startClaims(jest.fn());
  await runPendingWork();
});

afterEach(async () => {
  stop();
  stopWatching();
  serverClock.setState({ aheadMs: 0 });
  dropEntries(() => true);
  await forgetClaimsOf('ani');
  jest.useRealTimers();
});

test('a clean reading is marked, previewed and submitted, and the result shows points, balance and tier', async () => {
  await openForm(CLEAN);
  expect(screen.getAllByTestId(/^mark-/)).toHaveLength(4);
  expect(screen.getByText('+23 points')).toBeOnTheScreen();
  expect(screen.getByText(/10 claims left today/)).toBeOnTheScreen();
  await press('Submit');
  expect(claimsSent[0]!.fields).toMatchObject({ tenantId: 'cafe', receiptNo: 'INV-7', purchaseDate: '2027-01-05', amountIdr: '235000' });
  for (const text of ['+23 points', '123 points', 'You’re now a Gold member', 'Notify me', 'Scan another'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("the reader is given the mall's till hints, also offline, and does not wait long for ones that never came", async () => {
  const hintsGiven = () => jest.mocked(readReceipt).mock.lastCall?.[1].map(({ tillHints }) => tillHints);
  const tillHints = [hintFor(TILLS.first)];
  let arrive!: (reply: Reply) => void;
  hints = new Promise(resolve => (arrive = resolve));
  await cacheRows.remove(() => true);
  await openForm(CLEAN);
  expect(screen.queryByText('+23 points')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  expect(screen.getByText('+23 points')).toBeOnTheScreen();
  expect(hintsGiven()).toEqual([undefined]);

  arrive({ data: { items: [{ tenantId: 'cafe', tillHints }], nextCursor: null } });
  await runPendingWork();
  screen.unmount();
  dropEntries(() => true);
  hints = 'offline';
  await openForm(CLEAN);
  expect(hintsGiven()).toEqual([tillHints]);
});

test('what the member types while reading runs is never overwritten, even a field that they emptied', async () => {
  let finish!: (prefill: Prefill) => void;
  await openForm(new Promise(resolve => (finish = resolve)));
  type('Total (Rp)', '120.000');
  type('Receipt number', 'X');
  type('Receipt number', '');
  finish(CLEAN);
  await runPendingWork();
  expect(screen.getByLabelText('Total (Rp)')).toHaveDisplayValue('120.000');
  expect(screen.getByLabelText('Receipt number')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Tenant: Kedai Barat')).toBeOnTheScreen();
});

test("a reading that another tab finished first is not stored again, over that tab's later entries", async () => {
  let finish: (prefill: Prefill) => void;
  await openForm(new Promise<Prefill>(resolve => (finish = resolve)));
  const readElsewhere = { ...drafts.getState().draft!, reading: { mallId: 'west', prefill: CLEAN } };
  await claimRows.writeDraft(readElsewhere);
  await act(loadDraft);
  await claimRows.writeDraft({ ...readElsewhere, values: { ...readElsewhere.values, tenantId: 'bank' }, edited: ['tenantId'] });
  finish!(CLEAN);
  await runPendingWork();
  expect((await claimRows.readDraft(readElsewhere.memberId))?.values.tenantId).toBe('bank');
});

test('doubtful and unread fields are flagged until they are entered, and an unread date stays empty', async () => {
  await openForm({ ...CLEAN, totalIdr: read(235_000, 0.5), purchaseDate: null });
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  expect(screen.getByText(/Double-check/)).toBeOnTheScreen();
  type('Total (Rp)', '236000');
  expect(screen.queryByText(/Double-check/)).toBeNull();
  await press('Submit');
  expect([claimsSent, screen.getAllByText('Fill this in.').length]).toEqual([[], 1]);
});

test.each([
  ['a total under the minimum', { totalIdr: read(49_999) }, 'The minimum for a receipt is Rp50.000.'],
  ['a tenant that does not earn', { tenantId: read('bank') }, 'Receipts from Bank Barat don’t earn points.'],
  ['the eighth day', { purchaseDate: read('2026-12-29') }, /more than 7 days old/],
  ['a future date', { purchaseDate: read('2027-01-07') }, /in the future/],
])('%s blocks Submit and says why beside it', async (_case, fields, message) => {
  await openForm({ ...CLEAN, ...fields });
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('the minimum itself on the seventh day passes, and having no claims left only warns', async () => {
  await openForm({ ...CLEAN, totalIdr: read(50_000), purchaseDate: read('2026-12-30') });
  claimsLeft = 0;
  await act(invalidateWatched);
  expect(screen.getByText(/tomorrow this receipt will be too old/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

test('without a reader the form works by hand, and names every missing field at once', async () => {
  await openForm(null);
  await press('Submit');
  expect(screen.getAllByText('Fill this in.')).toHaveLength(3);
  expect(screen.getByText(/Enter the number, or tick/)).toBeOnTheScreen();
});

test('an unreadable photo prompts a retake, and can be submitted anyway without a number', async () => {
  await openForm({ ...CLEAN, problem: 'blurry' });
  expect(screen.getByText(/Hold still/)).toBeOnTheScreen();
  await press('No number printed', 'checkbox');
  await press('Submit anyway');
  expect(claimsSent[0]!.fields).toMatchObject({ isUnreadable: 'true', hasNoNumber: 'true' });
  expect(claimsSent[0]!.fields).not.toHaveProperty('receiptNo');
});

test('a refused claim can be disputed, or corrected without retyping under a new key', async () => {
  answer = refusal(409, 'already_submitted', { receiptId: 'r1' });
  await openForm(CLEAN);
  await press('Submit');
  await press('This is my receipt');
  expect(mockNavigate).toHaveBeenCalledWith('NewTicket', { topic: 'receipt', refId: 'r1' });

  await press('Correct the details');
  type('Receipt number', 'INV-8');
  await press('Submit');
  expect(claimsSent[1]!.fields).toMatchObject({ receiptNo: 'INV-8', amountIdr: '235000' });
  expect(claimsSent[1]!.key).not.toBe(claimsSent[0]!.key);
});

async function retake(reading: Prefill | null | Promise<Prefill>) {
  jest.mocked(readReceipt).mockImplementation(async () => reading);
  await act(() => draftFromPicture(cachedPicture()));
  await runPendingWork();
}

test('a total that was typed for another photo is pointed out until it is read, and then put right in one tap', async () => {
  await openForm(CLEAN);
  type('Total (Rp)', '55.000');
  let finish!: (prefill: Prefill) => void;
  await retake(new Promise(resolve => (finish = resolve)));
  expect(screen.getByText(/entered for the earlier photo is still here/)).toBeOnTheScreen();

  finish({ ...CLEAN, totalIdr: read(275_000) });
  await runPendingWork();
  expect(screen.getByText('The total differs from the photo.')).toBeOnTheScreen();
  await press('Use Rp275.000');
  expect(screen.queryByText(/differs from the photo|earlier photo/)).toBeNull();
  await press('Submit');
  expect(claimsSent[0]!.fields).toMatchObject({ amountIdr: '275000' });
});

test('an entry for an earlier photo stays flagged where the new one is not read, until it is entered again', async () => {
  await openForm(CLEAN);
  type('Total (Rp)', '55.000');
  type('Receipt number', 'inv 007');
  await retake({ ...CLEAN, totalIdr: read(275_000, 0.5) });
  expect(screen.getAllByText('You entered this for the earlier photo.')).toHaveLength(1);
  type('Total (Rp)', '56.000');
  expect(screen.queryByText(/earlier photo|differs/)).toBeNull();
});

test('every entry that differs from a sure reading is pointed out, a ticked box too, and can still be submitted', async () => {
  await openForm(CLEAN);
  await press('No number printed', 'checkbox');
  expect(screen.getByText('The number differs from the photo.')).toBeOnTheScreen();
  type('Total (Rp)', '253.000');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  await press('Use what the photo shows');
  await press('Submit');
  expect(claimsSent[0]!.fields).toMatchObject({ amountIdr: '235000', receiptNo: 'INV-7', hasNoNumber: 'false' });
});

test.each([
  ['behind', '2027-01-05T05:00:00Z', '2027-01-06'],
  ['ahead', '2027-01-07T05:00:00Z', '2026-12-30'],
])("a phone whose date is a day %s goes by the server's, also offline after a restart", async (_, phoneTime, purchaseDate) => {
  jest.setSystemTime(new Date(phoneTime));
  await openForm({ ...CLEAN, purchaseDate: read(purchaseDate) });
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();

  screen.unmount();
  fakeApi(() => 'offline');
  serverClock.setState({ aheadMs: 0 });
  await restoreServerClock();
  render(<ScanScreen />);
  await runPendingWork();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

test("a receipt from the group's other mall leads there in one tap, and is not blamed on the photo", async () => {
  await openForm(
    prefillFromPage(typedPage('BUTIK SERUNI\nNota: BS-778812\n05/01/27 18:20\nKemeja   235.000\nTOTAL    235.000'), mockTenants.items)
  );
  expect(screen.getByText('This looks like a receipt from Butik Seruni at Plaza Timur.')).toBeOnTheScreen();
  expect([screen.queryByText(/could not be read|was recognised/), screen.queryByRole('button', { name: 'Submit' })]).toEqual([null, null]);
  await press('Claim at Plaza Timur');
  expect(mockChooseMall).toHaveBeenCalledWith('east');
});

test.each([
  ['auto_approved', 'You already have these points', 'View the points'],
  ['in_review', 'You already sent this receipt', 'View that claim'],
  ['rejected', 'You claimed this receipt before', 'View that claim'],
])("the member's own receipt, which is %s, leads to its claim and offers no dispute", async (status, title, link) => {
  answer = refusal(409, 'already_submitted', { receiptId: 'refused', ownClaim: { id: 'first', status } });
  await openForm(CLEAN);
  await press('Submit');
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByText('This is my receipt')).toBeNull();
  await press(link);
  expect(mockNavigate).toHaveBeenLastCalledWith('ReceiptDetail', { id: 'first' });
});

describe('a claim in review', () => {
  const lastWrite = () => requests.findLast(({ method }) => method === 'post')!;
  const answerWith = (fields: Partial<Receipt>) => (answer = { data: receiptOf({ id: 'r1', ...fields }) });

  async function sendToReview(fields: Partial<Receipt> = {}) {
    answerWith({ status: 'in_review', amountIdr: 55_000, points: 0, doubts: ['total'], correctionsLeft: 2, ...fields });
    await openForm(CLEAN);
    await press('Submit');
  }

  test('says why, and is corrected to what the server read in one tap, under one key though the answer is lost', async () => {
    await sendToReview({ offer: { amountIdr: 235_000 } });
    expect(screen.getByText('The photo shows a total of Rp235.000.')).toBeOnTheScreen();
    answer = 'offline';
    await press('Use Rp235.000');
    expect(screen.getByText(/may have gone through/)).toBeOnTheScreen();
    const lost = requests.find(({ url }) => url?.endsWith('/correct'))!;

    requests = fakeApi(({ url }) => ({ data: url?.endsWith('/settle') ? { outcome: 'done' } : receiptOf({ id: 'r1', version: 2 }) }));
    await press('Use Rp235.000');
    expect(lastWrite()).toMatchObject({ url: '/me/receipts/r1/correct', data: '{"amountIdr":235000}', headers: { ...lost.headers } });
    expect(screen.getByText('+23 points')).toBeOnTheScreen();
  });

  test('is corrected by hand, with blockers beside the button, and keeps what was typed after a refusal', async () => {
    await sendToReview();
    await press('Correct');
    const button = () => screen.getByRole('button', { name: 'Check again' });
    expect(button()).toBeDisabled();
    type('Total (Rp)', '40.000');
    expect(screen.getByText('The minimum for a receipt is Rp50.000.')).toBeOnTheScreen();
    expect(button()).toBeDisabled();

    type('Total (Rp)', '235.000');
    const inReview = answer;
    requests = fakeApi(({ method }) => (method === 'post' ? refusal(409, 'already_submitted') : inReview));
    await press('Check again');
    expect(lastWrite().data).toBe('{"amountIdr":235000}');
    expect(screen.getByText(/Someone else has claimed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Total (Rp)')).toHaveDisplayValue('235.000');
  });

  test.each([
    ['2027-01-05', /scan the receipt again until 12 Jan/],
    ['2026-12-29', /too old to be claimed again/],
  ])('of %s with no correction left can be withdrawn, after a word on claiming it again', async (purchaseDate, word) => {
    await sendToReview({ correctionsLeft: 0, purchaseDate });
    expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
    await press('Withdraw');
    expect(screen.getByText(word)).toBeOnTheScreen();
    answerWith({ status: 'rejected', rejectCode: 'withdrawn' });
    await press('Withdraw claim');
    expect([lastWrite().url, screen.queryByText('Not accepted')]).toEqual(['/me/receipts/r1/withdraw', null]);
    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });
});

test('with the camera denied, the gallery remains with a way to Settings', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce({ status: 'denied', canAskAgain: false } as never);
  render(<ScanScreen />);
  await runPendingWork();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeEnabled();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
