// What a member's download holds of each table and column. A test fails until every one in the database has its place here.
import { lastUses, sessions } from '../../auth/tables';
import { grants, members, suspensions } from '../../members/tables';
import { eventReminders } from '../../events/tables';
import { worded } from '../../notifications/inbox';
import { notifications } from '../../notifications/tables';
import { pointDebts, pointLots, pointNotes, pointTxns } from '../../points/tables';
import { consents } from '../../policies/tables';
import { birthdayTreats, promoAwards, promoOpenings } from '../../promos/tables';
import { receipts } from '../../receipts/tables';
import { drawEntries } from '../../rewards/tables';
import { tickets } from '../../support/tables';
import { vouchers } from '../../vouchers/tables';
import { section } from './section';

export const SECTIONS = {
  account: section(members, members.id, {
    given: [
      'id',
      'name',
      'phone',
      'email',
      'birthDate',
      'interests',
      'tier',
      'pointsBalance',
      'pointsEarned12m',
      'notifPrefs',
      'pushTokens',
      'language',
      'mallId',
      'isImported',
      'deletionRequestedAt',
      'erasedAt',
      'createdAt',
    ],
  }),
  consents: section(consents, consents.memberId, {
    given: ['policy', 'version', 'language', 'via', 'acceptedAt'],
    orderBy: consents.acceptedAt,
  }),
  lastUse: section(lastUses, lastUses.memberId, { given: ['usedAt'], withheld: ['birthDateTries'] }),
  devices: section(sessions, sessions.memberId, { given: ['lastUsedAt'], withheld: ['tokenHash', 'reviewerCodeId'] }),
  staffRoles: section(grants, grants.memberId, { given: ['mallId', 'role', 'tenantId'], withheld: ['id', 'seq'] }),
  suspensions: section(suspensions, suspensions.memberId, { given: ['reason', 'since'], withheld: ['mallIds'] }),
  receipts: section(receipts, receipts.memberId, {
    given: [
      'id',
      'mallId',
      'tenantId',
      'receiptNo',
      'purchaseDate',
      'purchaseTime',
      'amountIdr',
      'imageKey',
      'status',
      'points',
      'repaid',
      'createdAt',
      'firstSubmittedAt',
      'rupiahPerPoint',
      'minTotalIdr',
      'claimWindowDays',
      'reviewDays',
      'isRefused',
      'sentToReviewAt',
      'factsWhenClaimed',
      'correctedFrom',
      'decidedAt',
      'rejectCode',
      'rejectReason',
      'newBalance',
      'tierGained',
      'reversedAt',
      'refundedIdr',
      'refundedPoints',
    ],
    // The checks' own, and who decided it.
    withheld: [
      'numberKey',
      'deviceHash',
      'requeuedAt',
      'reading',
      'reviewReasons',
      'offer',
      'earlierVersions',
      'recheckedAt',
      'duplicateTries',
      'decidedBy',
      'isSpotCheck',
      'isNearAllowance',
      'confirmedAt',
    ],
    derived: ({ earlierVersions }) => ({
      earlierVersions: earlierVersions.map(({ tenantId, receiptNo, purchaseDate, amountIdr, replacedAt }) => ({
        tenantId,
        receiptNo,
        purchaseDate,
        amountIdr,
        replacedAt,
      })),
    }),
    orderBy: receipts.createdAt,
  }),
  pointTransactions: section(pointTxns, pointTxns.memberId, {
    given: [
      'id',
      'seq',
      'type',
      'points',
      'balanceAfter',
      'refType',
      'refId',
      'refPart',
      'title',
      'mallId',
      'shortfall',
      'debtChange',
      'repaid',
      'expiresAt',
      'createdAt',
    ],
    // It may name another account.
    withheld: ['debtorId'],
    orderBy: pointTxns.seq,
  }),
  pointNotes: section(pointNotes, pointNotes.memberId, { given: ['txnId', 'preset', 'reason'] }),
  pointLots: section(pointLots, pointLots.memberId, {
    given: ['txnId', 'mallId', 'expiresAt', 'remaining', 'lapsed', 'qualifying', 'qualifiesUntil'],
    withheld: ['seq', 'isOpen', 'isAnnounced'],
    orderBy: pointLots.seq,
  }),
  pointsOwed: section(pointDebts, pointDebts.memberId, { given: ['points'] }),
  vouchers: section(vouchers, vouchers.memberId, {
    given: [
      'id',
      'templateId',
      'promoId',
      'code',
      'title',
      'terms',
      'mallIds',
      'tenantIds',
      'valueIdr',
      'minSpendIdr',
      'source',
      'issuedAt',
      'validUntil',
      'remindAt',
      'usedAt',
      'usedAtTenantId',
      'usedAtDeskMallId',
      'voidedAt',
    ],
    orderBy: vouchers.issuedAt,
  }),
  drawEntries: section(drawEntries, drawEntries.memberId, {
    given: ['id', 'drawId', 'serial', 'createdAt'],
    orderBy: drawEntries.createdAt,
  }),
  // A rule holds the promo's budget.
  bonuses: section(promoAwards, promoAwards.memberId, {
    given: ['receiptId', 'promoId', 'title', 'points', 'spendIdr', 'vouchers'],
    withheld: ['rule'],
  }),
  birthdayTreats: section(birthdayTreats, birthdayTreats.memberId, { given: ['month'] }),
  promosOpened: section(promoOpenings, promoOpenings.memberId, { given: ['promoId', 'openedAt'], orderBy: promoOpenings.openedAt }),
  eventReminders: section(eventReminders, eventReminders.memberId, { given: ['eventId'], withheld: ['revision'] }),
  notifications: section(notifications, notifications.memberId, {
    given: ['kind', 'targetType', 'targetId', 'readAt', 'sentAt'],
    withheld: ['id', 'notice', 'title', 'body', 'occasion'],
    derived(row, language) {
      const { title, body } = worded(row, language);
      return { title, body };
    },
    orderBy: notifications.sentAt,
  }),
  tickets: section(tickets, tickets.memberId, {
    given: ['id', 'mallId', 'topic', 'status', 'refId', 'refType', 'refTitle', 'messages', 'updatedAt'],
    orderBy: tickets.updatedAt,
  }),
};

/** The tables that the download leaves out, by why. */
export const LEFT_OUT = {
  fraudChecks: ['person_links', 'receipt_fingerprints', 'receipt_transcripts', 'till_examples', 'looks', 'rate_counters'],
  staffsWork: ['audit_log', 'confirmations', 'solo_changes', 'shown_versions'],
  secretsAndWorkUnderWay: [
    'one_time_codes',
    'authorization_codes',
    'reviewer_codes',
    'idempotency_keys',
    'carried_jobs',
    'discarded_images',
  ],
  aboutNobody: [
    'malls',
    'floor_plans',
    'tenants',
    'tenant_tills',
    'events',
    'promos',
    'voucher_templates',
    'rewards',
    'draws',
    'redemptions',
    'artwork',
    'photo_lives_since',
    'policy_texts',
    'tier_thresholds',
    'report_days',
    'member_imports',
    'person_key',
    'installation',
    'nightly_runs',
    'clock_record',
  ],
};
