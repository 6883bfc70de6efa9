/**
 * What staff may be allowed to do, and how far it reaches: to the malls where they hold it, or to the whole group.
 * Members belong to no one mall, so any mall's desk can serve them.
 */
export const PERMISSIONS = {
  'claims.review': 'mall',
  'claims.reverse': 'mall',
  'members.view': 'group',
  'members.suspend': 'group',
  'points.adjust': 'group',
  'tickets.answer': 'mall',
  'vouchers.use': 'mall',
  'vouchers.edit': 'mall',
  'promos.edit': 'mall',
  'rewards.edit': 'mall',
  'events.edit': 'mall',
  'tenants.edit': 'mall',
  'news.send': 'mall',
  'images.upload': 'group',
} as const satisfies Record<string, 'mall' | 'group'>;

export type Permission = keyof typeof PERMISSIONS;
