import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ResourceView } from '../../../components/ResourceView';
import { Row } from '../../../components/Stack';
import { useFormat } from '../../../contexts/useFormat';
import { formatRupiah } from '../../../domain/common/money';
import { type Counter, formatCode } from '../../../domain/vouchers/voucher';
import { useMall } from '../../../hooks/malls/useMall';
import { useVoucherUses } from '../../../hooks/vouchers/useCounter';
import { AtCounter } from './AtCounter';
import { UndoButton } from './UndoButton';

function Uses({ counter }: { counter: Counter }) {
  const { t } = useTranslation();
  const format = useFormat();
  const uses = useVoucherUses(counter);
  const zone = useMall().zoneOf(counter.mallId);
  return (
    <ResourceView resource={uses}>
      {() =>
        uses.items.length === 0 ? (
          <EmptyState icon="history" title={t('vouchers.uses.emptyTitle')} message={t('vouchers.uses.emptyMessage')} />
        ) : (
          <>
            <Card isFlush>
              {uses.items.map(({ id, title, code, valueIdr, usedAt }) => (
                <ListRow
                  key={id}
                  title={title}
                  subtitle={[format.dateTime(usedAt, zone), formatCode(code), valueIdr && formatRupiah(valueIdr)]
                    .filter(Boolean)
                    .join(' · ')}
                >
                  <Row>
                    <UndoButton use={{ code, title, ...counter, usedAt }} />
                  </Row>
                </ListRow>
              ))}
            </Card>
            {uses.hasMore && <Button variant="text" label={t('vouchers.uses.more')} onPress={uses.loadMore} />}
          </>
        )
      }
    </ResourceView>
  );
}

export const VoucherUsesScreen = () => <AtCounter>{counter => <Uses counter={counter} />}</AtCounter>;
