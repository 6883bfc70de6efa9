import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastHost } from '../../components/ToastHost';
import { ToastProvider } from '../../contexts/ToastContext';
import type { QueuedClaim } from '../../repositories/claimRows';
import { ApiError } from '../../services/api/ApiError';
import type { Outcome } from '../../services/claims/queueTypes';
import { startClaims } from '../../services/claims/startClaims';
import { receiptOf } from '../../tests/app/claims';
import { useClaimUploads } from './useClaimUploads';

const mockNavigation = { navigate: jest.fn() };

jest.mock('@react-navigation/native', () => ({ useNavigation: () => mockNavigation }));
jest.mock('../../services/claims/startClaims', () => ({ startClaims: jest.fn() }));
jest.mock('../directory/useTenants', () => ({ useTenants: jest.fn() }));
jest.mock('../malls/useMall', () => ({ useMall: () => ({ mall: {} }) }));
jest.mock('./useReceipts', () => ({ useDailyQuota: jest.fn() }));

function App() {
  useClaimUploads();
  return <ToastHost />;
}

const refused = (reason: string, details = {}): Outcome => ({ refusal: new ApiError({ code: 'refused', reason, ...details }, 409) });

test('of several claims that upload together, each that needs the member is told in turn', async () => {
  jest.useFakeTimers();
  render(<App />, { wrapper: ToastProvider });
  const tell = jest.mocked(startClaims).mock.lastCall![0];
  const outcomes = [
    refused('too old'),
    { receipt: receiptOf({ points: 5 }) },
    refused('already submitted', { receiptId: 'refused', ownClaim: { id: 'first', status: 'approved' } }),
    { receipt: receiptOf({ status: 'in_review', doubts: ['total'] }) },
    { receipt: receiptOf() },
  ];
  outcomes.forEach((outcome, place) => act(() => tell({ tenantName: `Shop ${place}` } as QueuedClaim, outcome)));
  // The icons' font arrives.
  await act(async () => undefined);

  expect(screen.getByText('Your receipt from Shop 0 was not accepted: too old')).toBeOnTheScreen();
  expect(screen.getByText('+5 points from Shop 1')).toBeOnTheScreen();
  expect(screen.getByText('You had already sent your receipt from Shop 2.')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByText('View').at(-1)!);
  expect(mockNavigation.navigate).toHaveBeenCalledWith('ReceiptDetail', { id: 'first' });
  expect(screen.getByText(/from Shop 3 may not match/)).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(2_000));
  expect(screen.getByText('+23 points from Shop 4')).toBeOnTheScreen();
  expect(screen.getByText(/Shop 0 was not accepted/)).toBeOnTheScreen();
});
