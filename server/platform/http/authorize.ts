import type { FastifyRequest } from 'fastify';
import type { Route } from '../../../domain/api/endpoint';
import { UNATTENDED_HEADER } from '../../../domain/api/schemas';
import type { Caller } from '../access/Caller';
import { Staff } from '../access/Staff';
import type { Context } from '../context/Context';
import { refusal, signInRequired } from '../refusals/Refusal';
import { askedLanguage } from './language';

/** Whom a token belongs to, or null. A request is unattended when the app makes it on a timer. */
export type Identify = (ctx: Context, token: string, isUnattended: boolean) => Promise<Caller | null>;

/** Applies a route's access rule to a request's token. */
export async function authorize(ctx: Context, identify: Identify, route: Route, request: FastifyRequest): Promise<Caller | Staff | null> {
  const { authorization } = request.headers;
  if (route.access === 'public' || (route.access === 'optional' && authorization === undefined)) return null;
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  const known = token === undefined ? null : await identify(ctx, token, UNATTENDED_HEADER in request.headers);
  if (!known) throw signInRequired();
  const caller = { ...known, language: askedLanguage(request) ?? known.language };
  if (route.access !== 'staff') return caller;
  const staff = Staff.holding(route.needs, caller);
  if (!staff) throw refusal(403, caller.grants.length > 0 ? 'staff_only.role' : 'staff_only');
  return staff;
}
