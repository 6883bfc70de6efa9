import type { Access } from '../../../domain/api/endpoint';
import type { Caller } from '../../platform/access/Caller';
import type { Context } from '../../platform/context/Context';
import { signInRequired, staffOnly } from '../../platform/refusals/Refusal';
import { callerOf } from './sessions';

/** Applies a route's access rule to a request's Authorization header. */
export async function admit(ctx: Context, access: Access, authorization: string | undefined): Promise<Caller | null> {
  if (access === 'public' || (access === 'optional' && authorization === undefined)) return null;
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  const caller = token === undefined ? null : await callerOf(ctx, token);
  if (!caller) throw signInRequired();
  if (access === 'staff' && caller.staffMallIds.length === 0) throw staffOnly();
  return caller;
}
