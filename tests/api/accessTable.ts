import type { Access } from '../../domain/api/endpoint';
import type { Permission, StaffRole } from '../../domain/members/permissions';

/** Each call names a record of the owner's, in one mall. */
export const CALLERS = [
  'a guest',
  'a made-up token',
  'another member',
  'its owner',
  "the mall's staff",
  "another mall's staff",
  "the mall's staff, who hold the permission only in another mall",
  "the mall's staff, who hold the permission nowhere",
] as const;
export type CallerKind = (typeof CALLERS)[number];

/** The rules' table of roles, written again apart from the code's. A manager holds everything. */
export const HELD_BY: Record<Exclude<StaffRole, 'manager'>, Permission[]> = {
  desk: [
    'claims.review',
    'claims.reverse',
    'members.view',
    'members.edit',
    'members.suspend',
    'points.adjust',
    'changes.confirm',
    'tickets.answer',
    'vouchers.use',
    'today.view',
  ],
  marketing: ['promos.edit', 'vouchers.edit', 'rewards.edit', 'events.edit', 'tenants.edit', 'news.send', 'images.upload'],
  cashier: ['vouchers.use'],
  auditor: ['today.view', 'reports.read', 'audit.read'],
};

export interface Rule {
  access: Access;
  permission?: Permission;
  /** What each of CALLERS gets, in that order. */
  statuses: number[];
}

const rule = (access: Access, statuses: number[], permission?: Permission): Rule => ({ access, statuses, permission });

const ANYONE = rule('public', [200, 200, 200, 200, 200, 200, 200, 200]);
const ANYONE_REDIRECTED = rule('public', [303, 303, 303, 303, 303, 303, 303, 303]);
const GUESTS_TOO = rule('optional', [200, 401, 200, 200, 200, 200, 200, 200]);
const HIDDEN_FROM_GUESTS = rule('optional', [404, 401, 200, 200, 200, 200, 200, 200]);
const ANY_MEMBER = rule('member', [401, 401, 200, 200, 200, 200, 200, 200]);
const OWNER = rule('member', [401, 401, 404, 200, 404, 404, 404, 404]);
const staffOfItsMall = (permission: Permission) => rule('staff', [401, 401, 403, 403, 200, 403, 403, 403], permission);
/** For what belongs to the whole group, and for lists that name no mall, which hold only the caller's malls' records. */
const staffOfAnyMall = (permission: Permission) => rule('staff', [401, 401, 403, 403, 200, 200, 200, 403], permission);
const ASKED_BY_ANY_DESK = rule('staff', [401, 401, 403, 403, 202, 202, 202, 403], 'members.edit');

/** Every route. One whose answer depends on the kind of record has a row for each kind, named after a colon. */
export const ACCESS_TABLE: Record<string, Rule> = {
  'GET /health': ANYONE,
  'GET /openapi.json': ANYONE,
  'GET /programme': ANYONE,
  'GET /.well-known/apple-app-site-association': ANYONE,
  'GET /.well-known/assetlinks.json': ANYONE,
  'GET /privacy': ANYONE,
  'GET /terms': ANYONE,
  'GET /deletion': ANYONE,
  'POST /deletion': ANYONE_REDIRECTED,
  'GET /auth/authorize': ANYONE,
  'POST /auth/authorize': ANYONE_REDIRECTED,
  'POST /auth/otp/request': ANYONE,
  'POST /auth/otp/verify': ANYONE,
  'POST /auth/token': ANYONE,
  'POST /auth/sign-out': ANY_MEMBER,

  'GET /staff/grants': staffOfItsMall('team.manage'),
  'POST /staff/grants': staffOfItsMall('team.manage'),
  'PATCH /staff/grants/{id}': staffOfItsMall('team.manage'),
  'DELETE /staff/grants/{id}': staffOfItsMall('team.manage'),

  'GET /malls': ANYONE,
  'GET /malls/{id}/plan': ANYONE,
  'GET /malls/{id}/drawing': ANYONE,
  'GET /tenants': ANYONE,
  'GET /staff/tenants': staffOfItsMall('tenants.edit'),
  'POST /staff/tenants': staffOfItsMall('tenants.edit'),
  'PATCH /staff/tenants/{id}': staffOfItsMall('tenants.edit'),

  'GET /malls/{id}/till-hints': ANY_MEMBER,
  'GET /staff/tills': staffOfItsMall('claims.review'),
  'GET /staff/tenants/{id}/tills': staffOfItsMall('claims.review'),
  'POST /staff/tenants/{id}/specimens': staffOfItsMall('claims.review'),
  'DELETE /staff/tills/{id}': staffOfItsMall('claims.review'),

  'GET /media/{key}: a logo': GUESTS_TOO,
  "GET /media/{key}: a public promo's artwork": GUESTS_TOO,
  "GET /media/{key}: a member-only promo's artwork": HIDDEN_FROM_GUESTS,
  "GET /media/{key}: a draft's artwork": rule('optional', [404, 401, 404, 404, 200, 404, 404, 404], 'promos.edit'),
  'GET /media/{key}: artwork that no promo has yet': rule('optional', [404, 401, 404, 404, 200, 200, 200, 404], 'promos.edit'),
  'GET /media/{key}: a receipt photo': rule('optional', [404, 401, 404, 200, 200, 404, 404, 404], 'claims.review'),
  'GET /media/{key}: a specimen': rule('optional', [404, 401, 404, 404, 200, 404, 404, 404], 'claims.review'),
  'POST /staff/media': staffOfAnyMall('images.upload'),

  'GET /me': ANY_MEMBER,
  'PATCH /me': ANY_MEMBER,
  'POST /me/contact/request': ANY_MEMBER,
  'POST /me/contact/verify': ANY_MEMBER,
  'GET /me/data': ANY_MEMBER,
  'GET /me/deletion': ANY_MEMBER,
  'POST /me/deletion': ANY_MEMBER,

  'GET /me/changes': ANY_MEMBER,
  'GET /me/notifications': ANY_MEMBER,
  'POST /me/notifications/{id}/read': OWNER,
  'POST /me/notifications/read': ANY_MEMBER,
  'POST /me/push-token': ANY_MEMBER,
  'POST /me/writes/{key}/settle': ANY_MEMBER,
  'POST /staff/news': staffOfItsMall('news.send'),

  'GET /events': ANYONE,
  'GET /events/{id}': ANYONE,
  'PUT /me/event-reminders/{id}': ANY_MEMBER,
  'POST /staff/events': staffOfItsMall('events.edit'),
  'PATCH /staff/events/{id}': staffOfItsMall('events.edit'),
  'DELETE /staff/events/{id}': staffOfItsMall('events.edit'),

  'GET /me/vouchers': ANY_MEMBER,
  'GET /me/vouchers/{id}': OWNER,
  'POST /staff/vouchers/redeem': staffOfItsMall('vouchers.use'),
  'POST /staff/vouchers/check': staffOfItsMall('vouchers.use'),
  'POST /staff/vouchers/undo': staffOfItsMall('vouchers.use'),
  'GET /staff/vouchers/uses': staffOfItsMall('vouchers.use'),
  'GET /staff/voucher-templates': staffOfAnyMall('vouchers.edit'),
  'POST /staff/voucher-templates': staffOfItsMall('vouchers.edit'),
  'PATCH /staff/voucher-templates/{id}': staffOfItsMall('vouchers.edit'),

  'GET /me/points': ANY_MEMBER,
  'GET /me/history': ANY_MEMBER,
  'GET /me/dashboard': ANY_MEMBER,
  'GET /staff/members': staffOfAnyMall('members.view'),
  'GET /staff/members/{id}': staffOfAnyMall('members.view'),
  'GET /staff/members/{id}/history': staffOfAnyMall('members.view'),
  'POST /staff/members/{id}/adjustments': staffOfItsMall('points.adjust'),
  'PATCH /staff/members/{id}': staffOfAnyMall('members.edit'),
  'POST /staff/members/{id}/deletion': ASKED_BY_ANY_DESK,
  'POST /staff/members/{id}/move': ASKED_BY_ANY_DESK,

  'GET /staff/confirmations': staffOfItsMall('changes.confirm'),
  'POST /staff/confirmations/{id}/confirm': staffOfItsMall('changes.confirm'),
  'POST /staff/confirmations/{id}/decline': staffOfItsMall('changes.confirm'),

  'GET /promos': GUESTS_TOO,
  'GET /promos/{id}: a public promo': GUESTS_TOO,
  'GET /promos/{id}: a member-only promo': HIDDEN_FROM_GUESTS,
  'GET /promos/{id}: a draft': rule('optional', [404, 401, 404, 404, 404, 404, 404, 404]),
  'GET /me/prospects': ANY_MEMBER,
  'POST /promos/{id}/opened': ANY_MEMBER,
  'POST /promos/{id}/collect': ANY_MEMBER,
  'GET /staff/promos': staffOfAnyMall('promos.edit'),
  'POST /staff/promos': staffOfItsMall('promos.edit'),
  'POST /staff/promos/estimate': staffOfItsMall('promos.edit'),
  'GET /staff/promos/{id}': staffOfItsMall('promos.edit'),
  'PATCH /staff/promos/{id}': staffOfItsMall('promos.edit'),
  'DELETE /staff/promos/{id}': staffOfItsMall('promos.edit'),
  'POST /staff/promos/{id}/end': staffOfItsMall('promos.edit'),
  'GET /staff/promos/{id}/results': staffOfItsMall('promos.edit'),

  'POST /receipts': ANY_MEMBER,
  'GET /me/receipts': ANY_MEMBER,
  'GET /me/receipts/{id}': OWNER,
  'POST /me/receipts/{id}/correct': OWNER,
  'POST /me/receipts/{id}/withdraw': OWNER,
  'GET /me/uploads/{key}': OWNER,
  'POST /me/receipts/{id}/take-up': OWNER,
  'GET /me/claim-allowance': ANY_MEMBER,
  'GET /demo/sample-receipt': ANY_MEMBER,
  'GET /staff/receipts': staffOfItsMall('claims.review'),
  'GET /staff/receipts/decided': staffOfItsMall('claims.review'),
  'GET /staff/receipts/summary': staffOfItsMall('claims.review'),
  'GET /staff/receipts/{id}': staffOfItsMall('claims.review'),
  'POST /staff/receipts/{id}/approve': staffOfItsMall('claims.review'),
  'POST /staff/receipts/{id}/reject': staffOfItsMall('claims.review'),
  'POST /staff/receipts/{id}/reverse': staffOfItsMall('claims.reverse'),
  'POST /staff/receipts/{id}/confirm': staffOfItsMall('claims.review'),

  'GET /staff/worth-a-look': staffOfItsMall('claims.review'),
  'GET /staff/members/{id}/unseen': staffOfAnyMall('claims.review'),
  'POST /staff/members/{id}/unseen/reverse': staffOfAnyMall('claims.reverse'),
  'POST /staff/members/{id}/looked-at': staffOfAnyMall('claims.review'),
  'POST /staff/members/{id}/suspend': staffOfAnyMall('members.suspend'),
  'POST /staff/members/{id}/reinstate': staffOfItsMall('members.suspend'),

  'GET /staff/today': staffOfItsMall('today.view'),
  'GET /staff/reports/points': staffOfItsMall('reports.read'),
  'GET /staff/reports/tenants': staffOfItsMall('reports.read'),
  'GET /staff/reports/vouchers': staffOfItsMall('reports.read'),
  'GET /staff/reports/audit': staffOfItsMall('audit.read'),

  'GET /rewards': ANYONE,
  'GET /me/reward-limits': ANY_MEMBER,
  'POST /rewards/{id}/redeem': ANY_MEMBER,
  'GET /me/draw-entries': ANY_MEMBER,
  'GET /staff/rewards': staffOfAnyMall('rewards.edit'),
  'POST /staff/rewards': staffOfItsMall('rewards.edit'),
  'PATCH /staff/rewards/{id}': staffOfItsMall('rewards.edit'),
  'DELETE /staff/rewards/{id}': staffOfItsMall('rewards.edit'),

  'POST /tickets': ANY_MEMBER,
  'GET /me/tickets': ANY_MEMBER,
  'GET /tickets/{id}': OWNER,
  'POST /tickets/{id}/messages': OWNER,
  'GET /staff/tickets': staffOfAnyMall('tickets.answer'),
  'GET /staff/tickets/{id}': staffOfItsMall('tickets.answer'),
  'POST /staff/tickets/{id}/messages': staffOfItsMall('tickets.answer'),
  'POST /staff/tickets/{id}/close': staffOfItsMall('tickets.answer'),
};
