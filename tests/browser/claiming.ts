import { randomInt } from 'node:crypto';
import type { Page } from 'playwright-core';
import { dateIn } from '../../domain/common/time';
import { drawReceipt } from '../../server/demo/drawReceipt';
import { DEMO_MALLS, DEMO_TENANTS } from '../../server/demo/malls';
import { DEMO_MALL, tap } from './harness';

const mall = DEMO_MALLS.find(({ id }) => id === DEMO_MALL)!;
const tenants = DEMO_TENANTS.filter(({ mallId }) => mallId === DEMO_MALL);
let drawn = 0;

/** A receipt of today that nobody has claimed, and the fields to claim it with. */
export async function freshReceipt(amountIdr: number) {
  const tenant = tenants[drawn++ % tenants.length]!;
  const fields = {
    tenantId: tenant.id,
    receiptNo: `INV-${randomInt(234_567, 987_654)}`,
    purchaseDate: dateIn(new Date(), mall.timeZone),
    amountIdr,
  };
  const purchaseTime = `10:${10 + drawn}`;
  const photo = await drawReceipt({ ...fields, tenantName: tenant.name, mallName: mall.name, purchaseTime, totalIdr: amountIdr });
  return { photo, fields, tenantName: tenant.name };
}

/** For a browser without a camera. */
export async function pickFromGallery(page: Page, buffer: Buffer, mimeType = 'image/jpeg'): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /from gallery|dari galeri/)]);
  await chooser.setFiles({ name: 'receipt', mimeType, buffer });
}
