import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { randomUUID } from 'node:crypto';
import { fakeApi } from '../../tests/app/fakeApi';
import { drafts } from '../claims/draft';
import { resumePick } from '../claims/resumePick';
import { isImageKept, keepImage } from '../media/imageCache';
import { uploadFromGallery } from '../media/uploadFromGallery';
import { endSession, startSession } from '../session/session';
import { keepPhoto, photoAddress } from './keptPhotos';
import { MAX_PHOTO_BYTES, type Size, sizeWithinLimit } from './photoLimits';
import { pickPhoto } from './pickPhoto';
import { preparePhoto } from './preparePhoto';
import { tidyPhotos } from './tidyPhotos';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn(), prefetch: async () => true } }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), getPendingResultAsync: jest.fn() }));
jest.mock('../../utils/log');

const PHONE_PHOTO = { width: 3024, height: 4032 };
const HUGE_PHOTO = { width: 6144, height: 8160 };

/** What each file decodes to, or fails with. */
const pictures = new Map<string, Size | Error | string>();
let bytesAtFullQuality: number;
let mostPixelsDecoded: number;
let unreleased: number;

/** A file in the cache folder of the library that made it. */
function write(folder: string, picture: Size | Error | string, name = 'photo.jpeg', bytes = 16): string {
  const file = new File(Paths.cache, folder, `${randomUUID()}-${name}`);
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
  pictures.set(file.uri, picture);
  return file.uri;
}

const filesIn = (folder: Directory): string[] =>
  folder.list().flatMap(entry => (entry instanceof Directory ? filesIn(entry) : [entry.uri]));
const cachedFiles = () => filesIn(Paths.cache);

function nativeObject<Fields>(fields: Fields) {
  unreleased += 1;
  return { ...fields, release: () => void (unreleased -= 1) };
}

/** Like the native context: it decodes a file whole, and a resize applies to later renders, and enlarges if it is asked to. */
function manipulate(source: string | Size) {
  let picture = typeof source === 'string' ? pictures.get(source)! : source;
  const context = nativeObject({
    resize(size: Size): unknown {
      picture = size;
      return context;
    },
    async renderAsync() {
      if (typeof picture === 'string' || picture instanceof Error) throw picture;
      const size = { width: picture.width, height: picture.height };
      mostPixelsDecoded = Math.max(mostPixelsDecoded, size.width * size.height);
      const saveAsync = async ({ format = 'jpeg', compress = 1 }) => ({
        uri: write('ImageManipulator', size, `${compress}.${format}`, Math.round(bytesAtFullQuality * compress)),
      });
      return nativeObject({ ...size, saveAsync });
    },
  });
  return context;
}

const pickOf = (size: Size, mimeType = 'image/jpeg') => ({
  canceled: false as const,
  assets: [{ uri: write('ImagePicker', size), mimeType, ...size }],
});

beforeEach(async () => {
  [bytesAtFullQuality, mostPixelsDecoded, unreleased] = [1000, 0, 0];
  jest.mocked(ImageManipulator.manipulate).mockImplementation(manipulate as never);
  // expo-image decodes to the size that it is asked for, and always stores a copy on disk (ImageLoader.swift, ImageLoadTask.kt).
  jest.mocked(Image.loadAsync).mockImplementation(async (uri, limit) => {
    const whole = pictures.get(uri as string) as Size;
    write('expo-image', whole);
    return nativeObject(limit?.maxWidth && limit.maxHeight ? sizeWithinLimit(whole) : whole) as never;
  });
  jest.mocked(Image.clearDiskCache).mockImplementation(async () => {
    for (const uri of cachedFiles()) if (uri.includes('/expo-image/')) new File(uri).delete();
    return true;
  });
  for (const uri of cachedFiles()) new File(uri).delete();
  await startSession('token', 'ani');
});

test.each([
  [3024, 4032, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [600, 800, 600, 800],
  [2, 9000, 1, 1600],
])('%i by %i becomes a JPEG of %i by %i', async (width, height, ...expected) => {
  const photo = await preparePhoto(write('ImagePicker', { width, height }, 'picked.heic'));
  expect([photo.width, photo.height]).toEqual(expected);
  expect([cachedFiles(), unreleased]).toEqual([[expect.stringMatching(/0\.85\.jpeg$/)], 0]);
});

test('a noisy photo loses quality until it fits, and of the shot and its tries only the kept photo remains', async () => {
  bytesAtFullQuality = 2_500_000;
  const { id } = await keepPhoto(write('Camera', PHONE_PHOTO));
  const { size } = new File((await photoAddress(id))!);
  expect(size).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  expect(size).toBeGreaterThan(1_000_000);
  expect(cachedFiles()).toEqual([]);
});

test.each([{ width: 0, height: 0 }, new Error('decode'), 'not an Error'])(
  'a corrupt pick (%p) is refused in plain words',
  async picture => {
    await expect(keepPhoto(write('ImagePicker', picture))).rejects.toThrow('could not be opened as a picture');
    expect([cachedFiles(), unreleased]).toEqual([[], 0]);
  }
);

test('a source outside the cache is left where it is', async () => {
  const kept = (await photoAddress((await keepPhoto(write('Camera', PHONE_PHOTO))).id))!;
  pictures.set(kept, PHONE_PHOTO);
  await preparePhoto(kept);
  expect(new File(kept).exists).toBe(true);
});

test.each([
  ['A 50-megapixel photo is never decoded whole, and the logos are fetched again', HUGE_PHOTO, 1205 * 1600, false],
  ['An ordinary photo leaves the logos alone', PHONE_PHOTO, 3024 * 4032, true],
])('%s. No copy of it stays', async (_name, size, pixels, isLogoKept) => {
  await keepImage('logo');
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(pickOf(size));
  const photo = await keepPhoto((await pickPhoto({ isForClaim: true }))!);
  expect([photo.height, mostPixelsDecoded, cachedFiles(), unreleased]).toEqual([1600, pixels, [], 0]);
  expect(isImageKept('logo')).toBe(isLogoKept);
});

test.each([
  ['image/heic', HUGE_PHOTO, 'jpeg'],
  ['image/png', PHONE_PHOTO, 'png'],
])('artwork in %s is made small before it is sent, and keeps any transparency', async (mimeType, size, format) => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(pickOf(size, mimeType));
  const append = jest.spyOn(FormData.prototype, 'append');
  fakeApi(() => ({ data: { key: 'promo-1.webp' } }));
  expect(await uploadFromGallery('promo', jest.fn())).toBe('promo-1.webp');
  const { uri } = append.mock.lastCall![1] as unknown as { uri: string };
  expect([uri.split('.').pop(), pictures.get(uri), cachedFiles()]).toEqual([format, sizeWithinLimit(size), []]);
});

test('what was left in the caches goes at the start, and again at sign-out, which a deletion includes', async () => {
  const leave = (...folders: string[]) => folders.forEach(folder => write(folder, PHONE_PHOTO));
  leave('Camera', 'ImagePicker', 'ImageManipulator');
  const stop = tidyPhotos();
  expect(cachedFiles()).toEqual([]);
  leave('Camera', 'ImagePicker', 'ImageManipulator', 'expo-image');
  await endSession();
  stop();
  expect(cachedFiles()).toEqual([]);
});

describe('when Android ends the app behind the picker', () => {
  /** The pick's promise never settles, and its result is handed out once afterwards (ImagePickerModule.kt). */
  async function interrupt(pick: () => Promise<unknown>) {
    drafts.setState({ draft: null });
    await new Promise(opened => {
      jest.mocked(launchImageLibraryAsync).mockImplementation(() => new Promise(opened));
      void pick();
    });
    jest.mocked(getPendingResultAsync).mockReset().mockResolvedValue(null).mockResolvedValueOnce(pickOf(HUGE_PHOTO));
  }

  test('the receipt starts its claim, once', async () => {
    await interrupt(() => pickPhoto({ isForClaim: true }));
    expect([await resumePick('ani'), await resumePick('ani')]).toEqual([true, false]);
    expect(drafts.getState().draft).toMatchObject({ memberId: 'ani', photo: { height: 1600 } });
  });

  test.each([
    ['artwork', () => uploadFromGallery('logo', jest.fn()), 'ani'],
    ['a specimen', () => pickPhoto({ isForClaim: false }), 'ani'],
    ["another member's receipt", () => pickPhoto({ isForClaim: true }), 'budi'],
  ])('%s starts none', async (_name, pick, memberId) => {
    await interrupt(pick);
    expect([await resumePick(memberId), drafts.getState().draft]).toEqual([false, null]);
  });
});
