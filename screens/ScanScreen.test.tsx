import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import type { Prefill } from '../domain/claims/reading';
import { cacheRows } from '../repositories/cacheRows';
import { dropEntries } from '../services/cache/entries';
import { invalidateWatched } from '../services/cache/resources';
import { draftFromPicture } from '../services/claims/draft';
import { forgetClaimsOf, startClaims } from '../services/claims/startClaims';
import { stopWatching } from '../services/claims/submission';
import { readReceipt } from '../services/reading/receiptReading';
import { startSession } from '../services/session/session';
import { hintFor, TILLS } from '../tests/api/tillFixtures';
import { cachedPicture, receiptOf } from '../tests/app/claims';
import { fakeApi, refusal, type Reply } from '../tests/app/fakeApi';
import { ScanScreen } from './ScanScreen';

const mockNavigate = jest.fn();
const mockTenants = {
  items: [
    { id: 'cafe', name: 'Kedai Barat', unit: 'G-01', category: 'culinary', aliases: [], earnsOn: 'sales' },
    { id: 'bank', name: 'Bank Barat', unit: 'G-02', category: 'lifestyle', aliases: [], earnsOn: 'nothing' },
  ],
};

jest.mock('@react-navigation/native', () => ({
  NavigationContext: require('react').createContext(undefined),
  useNavigation: () => ({ navigate: mockNavigate }),
  useNavigationState: () => true,
}));
jest.mock('@react-navigation/bottom-tabs', () => ({ BottomTabBarHeightContext: require('react').createContext(0) }));
jest.mock('../hooks/malls/useMall', () => ({
  useMall: () => ({ mall: { id: 'west', name: 'West Mall', timeZone: 'Asia/Jakarta' }, zoneOf: () => 'Asia/Jakarta' }),
}));
jest.mock('../hooks/directory/useTenants', () => ({ useTenants: () => mockTenants }));
jest.mock('../hooks/programme/useProgramme', () => ({
  useProgramme: () => ({ isDemo: false }),
  useLimits: () => require('../domain/programme/limits').DEFAULT_LIMITS,
}));
jest.mock('../components/zoom/ZoomView', () => ({ ZoomView: ({ children }: { children: unknown }) => children }));
jest.mock('../services/photos/preparePhoto', () => ({ preparePhoto: async (uri: string) => ({ uri, width: 1200, height: 1600 }) }));
jest.mock('../services/reading/receiptReading', () => ({ prepareReading: async () => undefined, readReceipt: jest.fn() }));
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

let claimsLeft: number;
let answer: Reply;
let hints: Reply | Promise<Reply>;
let claimsSent: { key: unknown; fields: Record<string, unknown> }[];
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
  fakeApi(({ url, data, headers }) => {
    if (url === '/me/claim-allowance') return { data: { claimsLeft, resetsAt: '2027-01-06T17:00:00.000Z' } };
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
  for (const text of ['+23 points', '123 points', 'You’re now a Gold member', 'Scan another'])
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

test('with the camera denied, the gallery remains with a way to Settings', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce({ status: 'denied', canAskAgain: false } as never);
  render(<ScanScreen />);
  await runPendingWork();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeEnabled();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
