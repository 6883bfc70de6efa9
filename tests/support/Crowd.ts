import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import { MAX_IMAGE_BYTES } from '../../domain/api/media';
import { MAX_HELD_BY_MEMBER, MAX_REQUESTS, MAX_UPLOADS } from '../../server/platform/http/capacity';
import { anyPhoto } from '../api/fixtures';
import { noisyPhoto } from './costlyImages';
import { type FormFields, httpClient, type HttpMember, signInOverHttp } from './httpClient';
import type { RunningProgram } from './program';
import { FORM_TYPE, IMAGE_PART, requestHead, stall } from './rawRequests';
import { sampleClaim } from './sampleClaim';

const PIPELINED = 10;

const signedBy = ({ token }: HttpMember) => ({ authorization: `Bearer ${token}` });

/** The clients of a running demo, all from one address, and the ways in which they can tie it up. */
export class Crowd {
  members: HttpMember[] = [];
  private fields: FormFields = {};
  private readonly sockets: Socket[] = [];

  constructor(private readonly server: RunningProgram) {}

  async signIn(count: number): Promise<void> {
    this.members = await Promise.all(Array.from({ length: count }, () => signInOverHttp(this.server, `${randomUUID()}@example.org`)));
    this.fields = (await sampleClaim(this.members[0]!)).fields;
  }

  claim(member: HttpMember, image: Buffer, fields?: FormFields) {
    return member.upload('/receipts', { ...this.fields, receiptNo: randomUUID(), ...fields }, image);
  }

  stallHeaders(count: number, bytes: number): Promise<void> {
    return this.stall(count, `GET /malls HTTP/1.1\r\nx: ${'a'.repeat(bytes)}`);
  }

  stallBodies(count: number, bytes: number): Promise<void> {
    const head = requestHead('POST /auth/otp/request', { 'content-type': 'application/json', 'content-length': bytes + 1 });
    return this.stall(count, head + ' '.repeat(bytes));
  }

  stallUploads(member: HttpMember, count: number, bytes: number): Promise<void> {
    const headers = { ...signedBy(member), 'content-type': FORM_TYPE, 'content-length': 2 * MAX_IMAGE_BYTES };
    return this.stall(count, requestHead('POST /receipts', headers) + IMAGE_PART, Buffer.alloc(bytes));
  }

  async leavePhotosUnread(member: HttpMember, count: number): Promise<void> {
    const { imageKey } = (await this.claim(member, await noisyPhoto())).body;
    await this.stall(count / PIPELINED, requestHead(`GET /media/${imageKey}`, signedBy(member)).repeat(PIPELINED));
  }

  /** As many members as it takes wait for changes, each request with headers of this size. */
  async holdRequests(count: number, bytes: number): Promise<void> {
    for (let held = 0; held < count; held += MAX_HELD_BY_MEMBER) {
      const member = await signInOverHttp(this.server, `${randomUUID()}@example.org`);
      const { cursor } = (await member.get('/me/changes')).body;
      const headers = { ...signedBy(member), x: 'a'.repeat(bytes) };
      await this.stall(MAX_HELD_BY_MEMBER, requestHead(`GET /me/changes?since=${cursor}&wait=600`, headers));
    }
  }

  /** One client stalls more requests and uploads than the node has places for. Returns the statuses that a rush then gets, each once. */
  async rushPastStalls(): Promise<number[]> {
    await this.stallBodies(MAX_REQUESTS + 100, 10);
    await this.stallUploads(this.members[0]!, MAX_UPLOADS + 10, 10);
    const [newcomer, photo] = [await signInOverHttp(this.server, `${randomUUID()}@example.org`), await anyPhoto()];
    const reads = Array.from({ length: 150 }, () => [httpClient(this.server.url).get('/malls'), newcomer.get('/me/points')]).flat();
    const answers = await Promise.all([...reads, ...this.members.map(member => this.claim(member, photo))]);
    return [...new Set(answers.map(({ status }) => status))];
  }

  hangUp(): void {
    for (const socket of this.sockets.splice(0)) socket.destroy();
  }

  private async stall(count: number, ...parts: (string | Buffer)[]): Promise<void> {
    for (let n = 0; n < count; n++) this.sockets.push(await stall(this.server.url, ...parts));
  }
}
