import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import type { Page, Request } from 'playwright-core';
import type { Route } from '../../navigation/route';
import { PERMISSION_FOR } from '../../screens/menu/staffScreens';
import { DEMO_MEMBER, DEMO_STAFF } from '../../server/demo/accounts';
import { packagePath } from '../../server/platform/paths';
import type { HttpMember } from '../support/httpClient';
import { until } from '../support/program';
import { DEMO_MALL, type Site } from './harness';

export interface Stop {
  name: string;
  url: string;
}

export interface Tour {
  role: 'guest' | 'member' | 'staff';
  as?: HttpMember;
  stops: Stop[];
}

/** The app's own table of routes, without the screens, which Node can't load. */
async function declaredRoutes(): Promise<[string, Route][]> {
  const entryPoints = [packagePath('navigation/allRoutes.ts')];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false, format: 'cjs', external: [packagePath('screens/*')] });
  const module = { exports: {} as Record<'tabRoutes' | 'stackRoutes', Record<string, Route>> };
  runInNewContext(outputFiles[0]!.text, { module, require: () => ({}) });
  return Object.entries({ ...module.exports.tabRoutes, ...module.exports.stackRoutes });
}

/** For a path with an `:id`, the list whose first record it shows. */
const LISTS: Record<string, string> = {
  'receipts/:id': '/me/receipts',
  'tenants/:id': `/tenants?mallId=${DEMO_MALL}`,
  'staff/tenants/:id/tills': `/tenants?mallId=${DEMO_MALL}`,
  'staff/tenants/:id/specimen': `/tenants?mallId=${DEMO_MALL}`,
  'events/:id': `/events?mallId=${DEMO_MALL}`,
  'promos/:id': `/promos?mallId=${DEMO_MALL}`,
  'vouchers/:id': '/me/vouchers?status=active',
  'tickets/:id': '/me/tickets',
  'staff/tickets/:id': '/staff/tickets',
  'staff/people/:id': '/staff/worth-a-look',
  'staff/members/:id/account': `/staff/members?q=${DEMO_MEMBER.email}`,
  'staff/members/:id': `/staff/members?q=${DEMO_MEMBER.email}`,
};

const QUERIES: Record<string, string> = { StaffTenant: `?mallId=${DEMO_MALL}` };

/** Open to all, but different for a member. */
const ALSO_AS_MEMBER = ['Home', 'Promos', 'PromoDetail', 'Rewards', 'More'];
/** A guest sees the same invitation in place of every member's screen, so one stands for all. */
const ALSO_AS_GUEST = ['Points'];

async function stopAt([name, { path, needs }]: [string, Route], client: Site['guest']): Promise<Stop> {
  if (needs === 'staff' && name !== 'Staff' && !PERMISSION_FOR[name]) throw new Error(`Name the permission of ${name} in staffScreens.ts.`);
  const url = path && `app/${path}${QUERIES[name] ?? ''}`;
  if (!path.includes(':')) return { name, url: `/${url}` };
  const id = LISTS[path] && (await client.get(LISTS[path])).body.items?.[0]?.id;
  if (!id) throw new Error(`No demo record opens ${path}. Name a list that has one in tour.ts.`);
  return { name, url: `/${url.replace(':id', id)}` };
}

/** Every route of the app, by who may see it. A new route joins by itself. */
export async function planTours(site: Site): Promise<Tour[]> {
  const routes = await declaredRoutes();
  const tour = async (role: Tour['role'], as: HttpMember | undefined, also: string[]) => {
    const own = routes.filter(([name, { needs = 'guest' }]) => needs === role || also.includes(name));
    return { role, as, stops: await Promise.all(own.map(route => stopAt(route, as ?? site.guest))) };
  };
  const member = await site.signIn(DEMO_MEMBER.email);
  await member.post('/tickets', { topic: 'technical', message: 'How do I change my phone number?' });
  return [
    await tour('guest', undefined, ALSO_AS_GUEST),
    await tour('member', member, ALSO_AS_MEMBER),
    await tour('staff', await site.signIn(DEMO_STAFF.email), []),
  ];
}

/** Resolves two frames on, with whether the window has text and no skeleton. */
const hasContent = (page: Page) =>
  page.evaluate(async () => {
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const skeletons = [...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])[aria-label]')];
    const isLoading = skeletons.some(skeleton => skeleton.checkVisibility() && skeleton.getBoundingClientRect().top < innerHeight);
    return !isLoading && document.body.innerText.trim() !== '';
  });

/** Follows links within a running app, and knows when a screen has all its code, data and pictures. */
export function driverOf(page: Page) {
  const underWay = new Set<Request>();
  page.on('request', request => /\/(models\/|reading\/|me\/changes)/.test(request.url()) || underWay.add(request));
  page.on('requestfinished', request => underWay.delete(request));
  page.on('requestfailed', request => underWay.delete(request));

  const untilLoaded = () =>
    until(async () => underWay.size === 0 && (await hasContent(page)) && underWay.size === 0, `${page.url()} to load`);
  async function follow(url: string) {
    await page.evaluate(to => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, url);
    await untilLoaded();
  }
  return { untilLoaded, follow };
}
