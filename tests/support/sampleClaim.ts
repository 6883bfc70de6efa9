import type { HttpMember } from './httpClient';
import { until } from './program';

/** A fresh demo receipt, as the fields and the photo that claim it. */
export async function sampleClaim(member: Pick<HttpMember, 'get'>) {
  const { jpegBase64, ...fields } = (await member.get('/demo/sample-receipt')).body;
  return { fields, photo: Buffer.from(jpegBase64, 'base64') };
}

export const decisionOn = (member: Pick<HttpMember, 'get'>, receiptId: string, timeoutMs?: number) =>
  until(
    async () => {
      const { body } = await member.get(`/me/receipts/${receiptId}?wait=5`);
      return body.status && body.status !== 'pending' && body;
    },
    'the claim to be decided',
    timeoutMs
  );

export async function claimSample(member: HttpMember) {
  const { fields, photo } = await sampleClaim(member);
  return decisionOn(member, (await member.upload('/receipts', fields, photo)).body.id);
}
