import { useClaimUploads } from '../hooks/useClaimUploads';
import { useOfflineMall } from '../hooks/useOfflineMall';
import { usePreferenceSync } from '../hooks/usePreferences';
import { OFFLINE_CODE } from './offlineCode';
import { useOfflineWallet } from '../hooks/useVouchers';
import { promosRoutes, promosTab } from './routes/promos';
import { vouchersRoutes } from './routes/vouchers';

const WALLET_SCREENS = [vouchersRoutes.Vouchers, vouchersRoutes.VoucherDetail, promosTab, promosRoutes.PromoDetail];

/** What runs whichever screen is shown. Each feature adds one hook. */
export function BackgroundWork() {
  usePreferenceSync();
  useClaimUploads();
  useOfflineMall(OFFLINE_CODE);
  useOfflineWallet(WALLET_SCREENS);
  return null;
}
