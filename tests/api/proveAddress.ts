import { contactFromAddress } from '../../server/features/members/contact';
import type { Client } from './client';

/** Asks for a code and enters it, to sign in or to change an address. */
export async function prove(client: Client, route: '/auth/otp' | '/me/contact', typed: string) {
  const { channel, address } = contactFromAddress(typed);
  const { requestId } = (await client.post(`${route}/request`, { [channel]: address })).body;
  return (await client.post(`${route}/verify`, { requestId, code: '000000' })).body;
}
