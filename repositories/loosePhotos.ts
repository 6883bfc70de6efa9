import { Directory, File, Paths } from 'expo-file-system';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write. None of them ever tidies up. */
const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** The copies of a photo that the libraries leave in the app's cache. */
export const loosePhotos = {
  /** Any other address is left alone. */
  remove(uri: string): void {
    const file = uri.startsWith(Paths.cache.uri) ? new File(uri) : null;
    if (file?.exists) file.delete();
  },

  removeAll(): void {
    for (const folder of FOLDERS.map(name => new Directory(Paths.cache, name))) if (folder.exists) folder.delete();
  },
};
