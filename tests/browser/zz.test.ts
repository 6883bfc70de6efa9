import sharp from 'sharp';
import type { Page } from 'playwright-core';
const shots: Buffer[] = [];
async function shot(page: Page) {
  await page.waitForTimeout(900);
  shots.push(await page.screenshot());
}
async function sheet(name: string) {
  const metas = await Promise.all(shots.map(s => sharp(s).metadata()));
  let left = 0;
  const parts = shots.map((input, i) => {
    const p = { input, left, top: 0 };
    left += metas[i]!.width! + 10;
    return p;
  });
  await sharp({ create: { width: left, height: Math.max(...metas.map(m => m.height!)), channels: 3, background: '#888' } })
    .composite(parts)
    .png()
    .toFile(`/tmp/shots/${name}.png`);
  shots.length = 0;
}
import { setUpSite, tap, expectText, loseNextAnswer, DEMO_MALL } from './harness';
const site = setUpSite();
const small = { viewport: { width: 320, height: 640 } };
test('look', async () => {
  const staff = await site.signIn('staff@example.com');
  const member = await site.newMember();
  await staff.post(`/staff/members/${member.id}/adjustments`, { points: 1500, reason: 'Welcome' });
  const page = await site.open('/app/rewards', { as: member, language: 'id', ...small });
  await expectText(page, 'Tas belanja');
  await shot(page);
  await tap(page, 'Tukar: Payung');
  await shot(page);
  await loseNextAnswer(page, '**/redeem*');
  await tap(page, 'Tukar 450 poin');
  await shot(page);
  await page.waitForTimeout(1500);
  await shot(page);
  await tap(page, 'Selesai');
  await page.getByText('Set cangkir').scrollIntoViewIfNeeded();
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 2000);
  await shot(page);
  const dark = await site.open('/app/rewards', { as: member, themeMode: 'dark' });
  await expectText(dark, 'Tas belanja');
  await dark.mouse.move(100, 400);
  await dark.mouse.wheel(0, 2000);
  await shot(dark);
  await sheet('lead-1');
  const ed = await site.open('/app/staff/rewards', { as: staff, language: 'id', ...small });
  await tap(ed, 'Hadiah baru');
  await shot(ed);
  await ed.getByLabel('Batas per member').scrollIntoViewIfNeeded();
  await ed.mouse.move(100, 400);
  await ed.mouse.wheel(0, 200);
  await shot(ed);
  await ed.goto('/app/staff/rewards');
  await tap(ed, 'Kupon undian utama');
  await ed.getByLabel('Nama undian').scrollIntoViewIfNeeded();
  await ed.mouse.move(100, 400);
  await ed.mouse.wheel(0, 2000);
  await shot(ed);
  await ed.goto('/app/staff/rewards');
  await expectText(ed, 'Kupon');
  await ed.mouse.move(100, 300);
  await ed.mouse.wheel(0, 2600);
  await tap(ed, 'Voucher belanja Rp25');
  await ed.getByLabel('Judul').fill('Voucher Rp75.000');
  await ed.mouse.move(100, 400);
  await ed.mouse.wheel(0, 3000);
  await shot(ed);
  const r = (await staff.get('/staff/rewards')).body.items.filter((x: any) => x.title.includes('Rp25'));
  for (const x of r) await staff.patch(`/staff/rewards/${x.id}`, { perMemberLimit: 3, minTier: 'gold' });
  await tap(ed, 'Simpan');
  await shot(ed);
  await tap(ed, 'Simpan');
  await shot(ed);
  await sheet('lead-2');
});
