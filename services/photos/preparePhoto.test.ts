import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { cachedPicture } from '../../tests/app/claims';
import { keepPhoto } from './keptPhotos';
import { MAX_PHOTO_BYTES, type Size } from './photoLimits';
import { preparePhoto } from './preparePhoto';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('../../utils/log');

/** Like the native context: a resize applies to later renders, and enlarges if it is asked to. */
function decodesTo(decoded: Size | Error | string, bytesAtFullQuality = 1000) {
  let size = decoded as Size;
  const release = jest.fn();
  const saveAsync = jest.fn(async ({ compress }) => ({ uri: cachedPicture(Math.round(bytesAtFullQuality * compress)) }));
  const context = {
    release,
    resize(next: Size) {
      size = next;
      return context;
    },
    renderAsync: async () =>
      typeof decoded === 'object' && 'width' in decoded ? { ...size, release, saveAsync } : Promise.reject(decoded),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { release, saveAsync };
}

test.each([
  [3024, 4032, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [600, 800, 600, 800],
  [2, 9000, 1, 1600],
])('%i by %i becomes a JPEG of %i by %i', async (width, height, ...expected) => {
  const { release, saveAsync } = decodesTo({ width, height });
  const photo = await preparePhoto('file:///picked.heic');
  expect([photo.width, photo.height]).toEqual(expected);
  expect(saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.85 }]]);
  expect(release).toHaveBeenCalledTimes(3);
});

test('a noisy photo loses quality until it fits', async () => {
  decodesTo({ width: 1600, height: 1600 }, 2_500_000);
  const { size } = new File((await preparePhoto('file:///noise.png')).uri);
  expect(size).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  expect(size).toBeGreaterThan(1_000_000);
});

test.each([{ width: 0, height: 0 }, new Error('decode'), 'not an Error'])(
  'a corrupt pick (%p) is refused in plain words',
  async decoded => {
    decodesTo(decoded);
    await expect(keepPhoto('file:///broken.jpg')).rejects.toThrow('could not be opened as a picture');
  }
);
