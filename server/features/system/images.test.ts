import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { anyPhoto, WIB_CAFE, WIB_MALL } from '../../../tests/api/fixtures';
import { addPromo } from '../../../tests/api/promoFixtures';
import { addReward } from '../../../tests/api/rewardFixtures';
import { setUpServer } from '../../../tests/api/testServer';
import { interlacedPng, jpegOfManyScans, pngOfLongComments, progressiveJpeg } from '../../../tests/support/costlyImages';
import { heicHeader } from '../../../tests/support/heic';
import { auditLog } from '../../platform/audit/tables';
import { reencodeImage } from '../../platform/media/images';

const server = setUpServer();
const upload = async (image: Buffer) => (await server.addStaff(WIB_MALL)).upload('/staff/media', { kind: 'logo' }, image);
const blank = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: 'white' } });

test('an upload is served upright, scaled down and without its metadata', async () => {
  const { body } = await upload(await blank(1000, 500).withMetadata({ orientation: 6 }).jpeg().toBuffer());
  const served = await server.guest.get(`/media/${body.key}`);
  const { width, height, exif } = await sharp(served.body).metadata();
  expect({ width, height, exif }).toEqual({ width: 160, height: 320, exif: undefined });
});

test('an upload is written to the audit log', async () => {
  const { body } = await upload(await anyPhoto());
  expect(await server.ctx.db.select().from(auditLog).where(eq(auditLog.targetId, body.key))).toMatchObject([{ action: 'media.upload' }]);
});

test.each([
  ['text', async () => Buffer.from('not a photo'), 'not_an_image'],
  ['an empty file', async () => Buffer.alloc(0), 'not_an_image'],
  ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'not_an_image'],
  ['half a JPEG', async () => (await anyPhoto()).subarray(0, 1200), 'not_an_image'],
  ['over 8 MB', async () => Buffer.alloc(8 * 1024 * 1024 + 1), 'image_too_large'],
  ['over 50 megapixels', () => blank(7200, 7000).jpeg().toBuffer(), 'image_too_large'],
])('%s is refused', async (_name, make, code) => {
  expect((await upload(await make())).body.code).toBe(code);
});

describe('an image that is no plain JPEG', () => {
  test.each([
    ['a progressive JPEG', () => progressiveJpeg(640)],
    ['an interlaced PNG', () => interlacedPng(640)],
    ['a WebP', () => blank(640, 640).webp().toBuffer()],
  ])('is taken as %s', async (_name, make) => {
    const { body } = await upload(await make());
    expect(await sharp((await server.guest.get(`/media/${body.key}`)).body).metadata()).toMatchObject({ format: 'jpeg', width: 320 });
  });

  test.each([
    ['time', jpegOfManyScans, { ms: 1_000, megabytes: 700 }],
    ['memory', pngOfLongComments, { ms: 600_000, megabytes: 200 }],
  ])('is refused at its limit of %s, and holds up no plain photo of another sender', async (_limit, make, limits) => {
    const [costly, plain] = [await make(), await anyPhoto()];
    const refusing = reencodeImage(costly, 'one', { limits });
    expect(await Promise.race([refusing, reencodeImage(plain, 'another')])).toBeInstanceOf(Buffer);
    await expect(refusing).rejects.toMatchObject({ status: 413, reasons: { en: expect.stringContaining('too much time or memory') } });
  });

  test("waits for one of another sender's, however many they have sent", async () => {
    const [png, order] = [await interlacedPng(16), [] as string[]];
    await Promise.all(['eager', 'eager', 'eager', 'other'].map(sender => reencodeImage(png, sender).then(() => order.push(sender))));
    expect(order).toEqual(['eager', 'other', 'eager', 'eager']);
  });
});

test('a HEIC photo is refused by name, and an AVIF is not taken for one', async () => {
  for (const brand of ['heic', 'mif1'])
    expect((await upload(heicHeader(brand))).body).toEqual({ code: 'not_an_image', reason: expect.stringContaining('HEIC') });
  expect((await upload(await blank(16, 16).avif().toBuffer())).body.reason).toContain('not a complete JPEG');
});

test('an image of a kind without a rule is shown to nobody', async () => {
  await server.ctx.media.put('other-1.jpg', await anyPhoto());
  expect((await server.guest.get('/media/other-1.jpg')).status).toBe(404);
});

test('artwork goes a week after its last use, and an image that this database never knew stays', async () => {
  const staff = await server.addStaff(WIB_MALL);
  const stored = async (kind: string): Promise<string> => (await staff.upload('/staff/media', { kind }, await anyPhoto())).body.key;
  const keys = {
    logo: await stored('logo'),
    replaced: await stored('logo'),
    promo: await stored('promo'),
    reward: await stored('reward'),
    unused: await stored('promo'),
  };
  await server.ctx.media.put('logo-of-another-database.jpg', await anyPhoto());
  await addPromo(staff, { imageKey: keys.promo });
  await addReward(staff, { imageKey: keys.reward });
  expect((await server.guest.get(`/media/${keys.reward}`)).status).toBe(200);
  await staff.patch(`/staff/tenants/${WIB_CAFE}`, { logoKey: keys.replaced });

  async function keptAfter(days: number): Promise<string[]> {
    await server.travelDays(days);
    await server.runNightly();
    return (await Promise.all(Object.entries(keys).map(async ([name, key]) => ((await server.ctx.media.get(key)) ? [name] : [])))).flat();
  }
  expect(await keptAfter(6)).toEqual(Object.keys(keys));
  await staff.patch(`/staff/tenants/${WIB_CAFE}`, { logoKey: keys.logo });
  expect(await keptAfter(2)).toEqual(['logo', 'replaced', 'promo', 'reward']);
  expect(await keptAfter(400)).toEqual(['logo', 'promo', 'reward']);
  expect(await server.ctx.media.get('logo-of-another-database.jpg')).not.toBeNull();
});

test('one staff member uploads 300 images in 24 hours', async () => {
  const staff = await server.addStaff(WIB_MALL);
  const earlier = { staffId: staff.id, action: 'media.upload', targetId: 'logo-earlier.jpg', at: server.now } as const;
  await server.ctx.db.insert(auditLog).values(Array(299).fill(earlier));
  const status = async () => (await staff.upload('/staff/media', { kind: 'logo' }, await anyPhoto())).status;
  expect([await status(), await status(), (await upload(await anyPhoto())).status]).toEqual([200, 429, 200]);
  await server.travelDays(1);
  expect(await status()).toBe(200);
});
