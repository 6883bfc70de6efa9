import fs from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { scratchFolder } from '../../tests/support/program';
import { folderMediaStore } from './media/folderMediaStore';
import { syncToDisk, syncToDiskBlocking } from './syncToDisk';

const folder = scratchFolder();
const file = join(folder.path, 'file');
let blockingSync: jest.SpyInstance;
let backgroundSync: jest.SpyInstance;

beforeEach(async () => {
  fs.writeFileSync(file, 'content');
  const handle = await open(file);
  await handle.close();
  blockingSync = jest.spyOn(fs, 'fsyncSync');
  backgroundSync = jest.spyOn(Object.getPrototypeOf(handle), 'sync');
});
afterEach(() => jest.restoreAllMocks());
afterAll(folder.remove);

test('both forms sync a file and a folder, and leave them as they are', async () => {
  for (const path of [file, folder.path]) {
    await syncToDisk(path);
    syncToDiskBlocking(path);
  }
  expect(backgroundSync).toHaveBeenCalledTimes(2);
  expect(blockingSync).toHaveBeenCalledTimes(2);
  expect(fs.readFileSync(file, 'utf8')).toBe('content');
});

test('a photo, its new subfolder and the photo folder are synced without blocking', async () => {
  await folderMediaStore(folder.path).put('receipt-a.jpg', Buffer.from('photo'));
  expect(backgroundSync).toHaveBeenCalledTimes(3);
  expect(blockingSync).not.toHaveBeenCalled();
});
