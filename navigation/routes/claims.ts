import type { Route, Routes } from '../route';
import type { ClaimsParams } from '../types';

export const scanTab: Route = {
  load: async () => (await import('../../screens/ScanScreen')).ScanScreen,
  title: t => t('nav.scan'),
  path: 'scan',
  needs: 'member',
};

export const claimsRoutes: Routes<ClaimsParams> = {
  ReceiptDetail: {
    load: async () => (await import('../../screens/ReceiptDetailScreen')).ReceiptDetailScreen,
    title: t => t('nav.receipt'),
    path: 'receipts/:id',
    needs: 'member',
  },
};
