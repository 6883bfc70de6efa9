import { MAX_IMAGE_BYTES } from '../../domain/api/media';
import { filesUnder } from '../../scripts/filesUnder';
import { anyPhoto } from '../api/fixtures';
import { noisyPhoto, progressiveJpeg } from '../support/costlyImages';
import { Crowd } from '../support/Crowd';
import { httpClient } from '../support/httpClient';
import { peakMemoryMb } from '../support/peakMemory';
import { RunningProgram, scratchFolder } from '../support/program';
import { withDemoSnapshot } from '../support/snapshots';

jest.setTimeout(120_000);

const CAP_MB = 1_000;

// The embedded database lives in that same process, so it leaves the least room.
(process.platform === 'linux' ? describe : describe.skip)('a server stays under 1 GB', () => {
  const folder = scratchFolder();
  let server: RunningProgram;
  let crowd: Crowd;

  beforeAll(async () => {
    server = await RunningProgram.start(['serve', '--demo', '--data', withDemoSnapshot(folder.path)], { SMS_PER_DAY: '1000' });
    crowd = new Crowd(server);
    await crowd.signIn(8);
  });
  afterEach(() => crowd.hangUp());
  afterAll(async () => {
    await server.stop('SIGKILL');
    folder.remove();
  });

  const underCap = async (work: () => Promise<void>) => expect(await peakMemoryMb(server, CAP_MB, work)).toBeLessThan(CAP_MB);

  test('and serves a rush from the address of a client who has stalled more than it has places for', () =>
    underCap(async () => expect(await crowd.rushPastStalls()).toEqual([200])));

  test('and takes three 49-megapixel progressive JPEGs at once', async () => {
    const image = await progressiveJpeg();
    await underCap(async () => {
      const answers = await Promise.all(crowd.members.slice(-3).map(member => crowd.claim(member, image)));
      expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    });
  });

  test('and takes a claim while 700 MB of uploads have stalled and as much in photos goes unread', () =>
    underCap(async () => {
      const [honest, ...stallers] = crowd.members;
      await crowd.leavePhotosUnread(stallers[0]!, 400);
      await Promise.all(stallers.map(member => crowd.stallUploads(member, 12, MAX_IMAGE_BYTES)));
      expect((await crowd.claim(honest!, await anyPhoto())).status).toBe(200);
    }));

  test("and stores 30 rows and no photo of one member's 60 refused claims", async () => {
    const [member, image] = [crowd.members[1]!, await noisyPhoto()];
    const photos = () => filesUnder(folder.path).filter(name => /receipt-.*\.jpg$/.test(name)).length;
    const before = photos();
    await underCap(async () => {
      for (let sent = 0; sent < 60; sent += 6)
        await Promise.all(Array.from({ length: 6 }, () => crowd.claim(member, image, { purchaseDate: '2020-01-01' })));
    });
    const claims: { purchaseDate: string }[] = (await member.get('/me/receipts?limit=100')).body.items;
    expect([claims.filter(({ purchaseDate }) => purchaseDate === '2020-01-01').length, photos(), before > 0]).toEqual([30, before, true]);
  });

  test('and sends one address 100 of the 150 SMS that it asks for at once', () =>
    underCap(async () => {
      const ask = (n: number) => httpClient(server.url).post('/auth/otp/request', { phone: `0812999${10_000 + n}` });
      const answers = await Promise.all(Array.from({ length: 150 }, (_, n) => ask(n)));
      expect(answers.map(({ status }) => status).sort()).toEqual([...Array(100).fill(200), ...Array(50).fill(429)]);
      expect(server.output.match(/\+62812999/g)).toHaveLength(100);
    }));
});
