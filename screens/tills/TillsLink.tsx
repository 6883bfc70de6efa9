import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Tenant } from '../../domain/malls/tenant';
import { useSession } from '../../hooks/account/useSession';
import { useTillStandings } from '../../hooks/tills/useTills';
import { TillSummary } from './TillSummary';

export function TillsLink({ tenant: { id, mallId } }: { tenant: Tenant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standingOf = useTillStandings(mallId);
  // The examples are members' receipts, which marketing may not see.
  const open = useSession().may('claims.review') ? () => navigation.navigate('StaffTills', { id }) : undefined;
  return (
    <Card isFlush>
      <ListRow icon="point-of-sale" title={t('nav.tills')} onPress={open}>
        <TillSummary standing={standingOf(id)} />
      </ListRow>
    </Card>
  );
}
