import { appLinksApi } from '../../../domain/api/appLinks';
import { BRAND } from '../../../domain/brand/brand';
import type { Router } from '../../platform/http/Router';

/** Vouches for the store builds, so that a phone opens this server's links in the app. Sign-in and the public pages stay in the browser. */
export function addAppLinks(router: Router): void {
  const { appId, appleTeamId, androidCertificates } = BRAND;
  const ios = { appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/app/*' }] };
  const android = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: androidCertificates },
  };
  router.handle(appLinksApi.ios, async () => ({ applinks: { details: appleTeamId ? [ios] : [] } }));
  router.handle(appLinksApi.android, async () => (androidCertificates.length > 0 ? [android] : []));
}
