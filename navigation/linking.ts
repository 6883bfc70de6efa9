import type { LinkingOptions } from '@react-navigation/native';
import { SIGNED_IN_PATH } from '../domain/api/webApp';
import { BRAND } from '../domain/brand/brand';
import { stackRoutes, tabRoutes } from './allRoutes';
import { linkSource } from './linkSource';
import type { Route } from './route';
import type { RootParams } from './types';

// The API's routes sit at the root of the same address, so the screens' paths go under /app.
const pathsOf = (routes: Record<string, Route>) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path && `app/${path}`]));

export const linking: LinkingOptions<RootParams> = {
  ...linkSource,
  // The system hands over the https links of no host but the one in app.config.ts.
  prefixes: [`${BRAND.linkScheme}://`, 'https://*'],
  filter: url => !url.includes(`/${SIGNED_IN_PATH}`),
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) } },
};
