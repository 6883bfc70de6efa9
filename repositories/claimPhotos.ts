import { Directory, File, Paths } from 'expo-file-system';

/** What an upload is given: a file on the phone, or a Blob in a browser. */
export type PhotoFile = { uri: string } | Blob;

const EXTENSION = '.jpg';

// The system may empty the cache folder at any time. The documents folder moves with each iOS update, so no path is stored.
const folder = () => new Directory(Paths.document, 'claim-photos');
const fileOf = (id: string) => new File(folder(), id + EXTENSION);

async function address(id: string): Promise<string | null> {
  const file = fileOf(id);
  return file.exists ? file.uri : null;
}

/** The photos of half-finished and queued claims. */
export const claimPhotos = {
  /** Takes the photo over: `uri` is of no use afterwards. */
  async keep(id: string, uri: string): Promise<void> {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(id));
  },

  /** For an image view or the reader. */
  address,

  async open(id: string): Promise<PhotoFile | null> {
    const uri = await address(id);
    return uri ? { uri } : null;
  },

  async remove(id: string): Promise<void> {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },

  async ids(): Promise<string[]> {
    const directory = folder();
    return directory.exists ? directory.list().map(({ name }) => name.replace(EXTENSION, '')) : [];
  },
};
