import type { Context } from '../../platform/context/Context';
import type { Contact } from '../members/contact';
import { findOrRegister } from '../members/register';
import { type Acceptance, recordConsent } from '../policies/consent';
import { checkCode, type CodeRequest, sendCode } from './codes';
import { refuseRecycledNumber } from './lastUse';
import { admitReviewer, hasReviewerCode } from './reviewers';
import type { Holder } from './sessions';

interface Proof {
  requestId: string;
  code: string;
  birthDate?: string;
}

/** A reviewer has their code already, and their address may lead nowhere. */
export async function sendSignInCode(ctx: Context, request: CodeRequest): Promise<{ requestId: string }> {
  return sendCode(ctx, { ...request, isSilent: await hasReviewerCode(ctx, request.contact.address) });
}

/** The address whose account, if it has one, the caller may act for. While a birth date is wanted, the code stays usable. */
export async function proveAddress(ctx: Context, proof: Proof): Promise<Contact> {
  const { contact, useUp } = await checkCode(ctx, proof);
  await refuseRecycledNumber(ctx, contact, proof.birthDate);
  await useUp();
  return contact;
}

/** Registers whoever is new. */
export async function signIn(ctx: Context, proof: Proof, acceptance: Acceptance): Promise<Holder> {
  const reviewer = await admitReviewer(ctx, proof);
  const holder = reviewer ?? { memberId: (await findOrRegister(ctx, await proveAddress(ctx, proof), acceptance.language)).id };
  await recordConsent(ctx, holder.memberId, acceptance);
  return holder;
}
