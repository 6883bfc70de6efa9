import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Tenant } from '../../domain/malls/tenant';
import { useTillStandings } from '../../hooks/tills/useTills';
import { TillSummary } from './TillSummary';

export function TillsLink({ tenant: { id, mallId } }: { tenant: Tenant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = useTillStandings(mallId)(id);
  if (!standing) return null;
  return (
    <Card isFlush>
      <ListRow icon="point-of-sale" title={t('nav.tills')} onPress={() => navigation.navigate('StaffTills', { id })}>
        <TillSummary standing={standing} />
      </ListRow>
    </Card>
  );
}
