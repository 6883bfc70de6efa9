import { randomUUID } from 'node:crypto';
import type { Reading, ReviewReason } from '../../domain/claims/reading';
import { dateIn } from '../../domain/common/time';
import type { Client } from './client';
import { anyPhoto, WIB_CAFE } from './fixtures';
import { honestVerdict, type TestServer } from './testServer';

type Fields = Parameters<Client['upload']>[1];

export const freshNumber = () => `N-${randomUUID().slice(0, 13)}`;

/** Ways to claim on a test server. Unless told otherwise, each claim is a new receipt of Rp235.000 from today. */
export function claimsOn(server: TestServer) {
  async function submit(member: Client, fields: Fields = {}, photo?: Buffer, headers?: Record<string, string>) {
    const usual = { tenantId: WIB_CAFE, receiptNo: freshNumber(), purchaseDate: dateIn(server.now, 'Asia/Jakarta'), amountIdr: 235_000 };
    return member.upload('/receipts', { ...usual, ...fields }, photo ?? (await anyPhoto()), headers);
  }

  function readAs(reading: Partial<Reading>, reasons: ReviewReason[] = []) {
    server.read = async (_photo, claim) => ({
      match: reasons.length === 0,
      reasons,
      reading: { ...honestVerdict(claim).reading, ...reading },
    });
  }

  /** The receipt, once its photo has been read. */
  async function settled(member: Client, fields?: Fields, photo?: Buffer) {
    const { body } = await submit(member, fields, photo);
    await server.runJobs();
    return (await member.get(`/me/receipts/${body.id}`)).body;
  }

  return { submit, readAs, settled, inReview: (member: Client, fields?: Fields) => settled(member, { ...fields, isUnreadable: true }) };
}

export const balanceOf = async (member: Client): Promise<number> => (await member.get('/me')).body.pointsBalance;
