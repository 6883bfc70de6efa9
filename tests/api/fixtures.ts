import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { malls, tenants } from '../../server/features/malls/tables';
import type { Database } from '../../server/platform/database/Database';

export const WIB_MALL = 'west';
export const WITA_MALL = 'east';
export const WIB_CAFE = 'west-cafe';
export const WIB_SHOP = 'west-shop';
export const WITA_SHOP = 'east-shop';

export async function addTestMalls(db: Database): Promise<void> {
  const floors = ['G', '1', '2'];
  await db.insert(malls).values([
    { id: WIB_MALL, name: 'West Mall', format: 'home_living', city: 'Tangerang', lat: -6.2, lng: 106.6, floors, timeZone: 'Asia/Jakarta' },
    {
      id: WITA_MALL,
      name: 'East Mall',
      format: 'retail_center',
      city: 'Makassar',
      lat: -5.1,
      lng: 119.4,
      floors,
      timeZone: 'Asia/Makassar',
    },
  ]);
  await db.insert(tenants).values([
    { id: WIB_CAFE, mallId: WIB_MALL, name: 'Kedai Barat', category: 'culinary', floor: 'G', unit: 'G-01' },
    { id: WIB_SHOP, mallId: WIB_MALL, name: 'Mebel Barat', category: 'home_living', floor: '1', unit: '1-01' },
    { id: WITA_SHOP, mallId: WITA_MALL, name: 'Butik Timur', category: 'fashion', floor: '2', unit: '2-01' },
  ]);
}

/** A small JPEG of noise, unlike any other. */
export const anyPhoto = () =>
  sharp(randomBytes(64 * 64), { raw: { width: 64, height: 64, channels: 1 } })
    .jpeg()
    .toBuffer();
