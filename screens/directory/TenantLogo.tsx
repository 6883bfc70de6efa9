import { CATEGORY_ICONS } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import { makeStyles } from '../../contexts/ThemeContext';
import type { Tenant } from '../../domain/malls/tenant';

export function TenantLogo({ tenant, size = 'row' }: { tenant: Tenant; size?: 'row' | 'large' }) {
  const styles = useStyles();
  return <MediaImage mediaKey={tenant.logoKey} fallbackIcon={CATEGORY_ICONS[tenant.category]} contentFit="contain" style={styles[size]} />;
}

const useStyles = makeStyles(({ radius }) => ({
  row: { width: 64, height: 64, borderRadius: radius.control },
  large: { width: 88, height: 88, borderRadius: radius.card },
}));
