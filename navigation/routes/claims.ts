import type { Route, Routes } from '../route';
import { unbuilt } from './unbuilt';

export type ClaimsParams = {
  ReceiptDetail: { id: string };
};

export const scanTab: Route = { load: unbuilt, title: t => t('nav.scan'), path: 'scan', needs: 'member' };

export const claimsRoutes: Routes<ClaimsParams> = {
  ReceiptDetail: { load: unbuilt, title: t => t('nav.receipt'), path: 'receipts/:id', needs: 'member' },
};
