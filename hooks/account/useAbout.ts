import { type Policy, publicPagePath } from '../../domain/api/policies';
import { BRAND } from '../../domain/brand/brand';
import { currentLanguage } from '../../locales/i18n';
import { baseUrl } from '../../services/api/baseUrl';
import { useOpenLink } from '../device/useOpenLink';

export function useAbout() {
  const open = useOpenLink();
  return {
    openPolicy: (policy: Policy) => open(baseUrl() + publicPagePath(policy, currentLanguage())),
    writeToSupport: () => open(`mailto:${BRAND.support.email}`),
  };
}
