import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceList } from '../../components/ResourceList';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { VOUCHER_STATUSES, voucherStatus, type VoucherStatus } from '../../domain/vouchers/voucher';
import { useNow } from '../../hooks/device/useNow';
import { useVouchers } from '../../hooks/vouchers/useVouchers';
import type { ScreenProps } from '../../navigation/types';
import { VoucherCard } from './VoucherCard';

export function VouchersScreen({ navigation }: ScreenProps<'Vouchers'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<VoucherStatus>('active');
  const vouchers = useVouchers();
  const now = useNow(5_000);
  const inTab = vouchers.items.filter(voucher => voucherStatus(voucher, now) === tab);
  // Active vouchers come first, so once another kind has arrived there are no more of them.
  const hasMore = vouchers.hasMore && (tab !== 'active' || inTab.length === vouchers.items.length);
  const { loadMore, error, items } = vouchers;
  const isStarved = hasMore && !error && inTab.length === 0;
  useEffect(() => {
    if (isStarved) void loadMore();
  }, [isStarved, loadMore, items.length]);

  const tabs = VOUCHER_STATUSES.map(value => ({ value, label: t(`vouchers.status.${value}`) }));
  const browse = { label: t('promos.missing.action'), onPress: () => navigation.navigate('Tabs', { screen: 'Promos' }, { pop: true }) };
  return (
    <ResourceList
      resource={{ ...vouchers, hasMore }}
      items={tab === 'active' ? inTab.reverse() : inTab}
      keyOf={voucher => voucher.id}
      renderItem={voucher => (
        <VoucherCard voucher={voucher} now={now} onPress={() => navigation.navigate('VoucherDetail', { id: voucher.id })} />
      )}
      header={<SegmentedTabs options={tabs} value={tab} onChange={setTab} />}
      empty={{
        icon: 'confirmation-number',
        title: t(`vouchers.empty.${tab}.title`),
        message: t(`vouchers.empty.${tab}.message`),
        action: tab === 'active' ? browse : undefined,
      }}
    />
  );
}
