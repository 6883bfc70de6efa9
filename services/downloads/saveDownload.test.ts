import { Directory, File } from 'expo-file-system';
import { profileApi } from '../../domain/api/profile';
import { reportsApi } from '../../domain/api/reports';
import { startSession } from '../session/session';
import { saveDownload } from './saveDownload';

jest.mock('expo-file-system', () => {
  class MockFile {
    static downloadFileAsync = jest.fn();
    exists = true;
    name: string;
    constructor(_folder: unknown, fileName: string) {
      this.name = fileName;
    }
  }
  Object.assign(MockFile.prototype, { copy: jest.fn(), delete: jest.fn() });
  return { Paths: {}, Directory: { pickDirectoryAsync: jest.fn() }, File: MockFile };
});

const pick = jest.mocked(Directory.pickDirectoryAsync);
const download = jest.mocked(File.downloadFileAsync);
const FOLDER = { uri: 'content://documents' } as Directory;
const save = () => saveDownload(reportsApi.points, { query: { from: '2027-01-01' } }, 'points.csv');

beforeEach(async () => {
  jest.clearAllMocks();
  pick.mockResolvedValue(FOLDER);
  download.mockResolvedValue({} as File);
  await startSession('token', 'auditor');
});

test('the report is fetched with the token and copied into the chosen folder, and the cache keeps nothing', async () => {
  expect(await save()).toMatch(/^points_\d{6}\.csv$/);
  const [url, , options] = download.mock.calls[0]!;
  expect(url).toMatch(/\/staff\/reports\/points\?from=2027-01-01$/);
  expect(options?.headers).toMatchObject({ Accept: 'text/csv', Authorization: 'Bearer token' });
  expect(File.prototype.copy).toHaveBeenCalledWith(FOLDER);
  expect(File.prototype.delete).toHaveBeenCalled();
});

test("a member's data is saved as a ZIP", async () => {
  expect(await saveDownload(profileApi.download, {}, 'my-data.zip')).toMatch(/^my-data_\d{6}\.zip$/);
  expect(download.mock.calls[0]![2]?.headers).toMatchObject({ Accept: 'application/zip' });
});

test('closing the folder picker downloads nothing', async () => {
  pick.mockRejectedValue(new Error('The file picker was cancelled by the user'));
  expect(await save()).toBeNull();
  expect(download).not.toHaveBeenCalled();
});

test.each([
  ['response has status: 503', 'server'],
  ['timeout', 'timeout'],
  ['The request timed out.', 'timeout'],
  ['unexpected end of stream', 'offline'],
])('after "%s" nothing reaches the folder', async (message, kind) => {
  download.mockRejectedValue(new Error(message));
  await expect(save()).rejects.toMatchObject({ kind });
  expect(File.prototype.copy).not.toHaveBeenCalled();
});
