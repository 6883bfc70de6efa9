import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';

interface OtherMallProps {
  mallName: string;
  tenantName: string | null;
  choose: () => void;
  /** Its button stands in the place of Submit. */
  isTheWayOn: boolean;
}

export function OtherMall({ mallName: mall, tenantName: tenant, choose, isTheWayOn }: OtherMallProps) {
  const { t } = useTranslation();
  const action = { label: t('claims.form.claimAt', { mall }), onPress: choose };
  const message = tenant ? t('claims.form.fromOtherTenant', { tenant, mall }) : t('claims.form.fromOtherMall', { mall });
  return (
    <>
      <Banner icon="place" message={message} action={isTheWayOn ? undefined : action} />
      {isTheWayOn && <Button {...action} />}
    </>
  );
}
