import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, ChipScroller } from '../../components/Chip';
import { useCategoryOptions } from '../../components/form/ChipsField';
import { OptionSheet } from '../../components/form/Select';
import { ResourceList } from '../../components/ResourceList';
import { Stack } from '../../components/Stack';
import type { Category } from '../../domain/common/category';
import { hasEnded } from '../../domain/common/period';
import { useSession } from '../../hooks/account/useSession';
import { useNow } from '../../hooks/device/useNow';
import { useMall } from '../../hooks/malls/useMall';
import { usePromos } from '../../hooks/promos/usePromos';
import { JoinInvitation } from './JoinInvitation';
import { PromoCard } from './PromoCard';

/** The filters start anew for another mall or account. */
export function PromosScreen() {
  const { mall } = useMall();
  return <FilteredPromos key={`${mall.id} ${useSession().memberId}`} chosenMallId={mall.id} />;
}

function FilteredPromos({ chosenMallId }: { chosenMallId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { malls } = useMall();
  const { isSignedIn, signIn, isSigningIn } = useSession();
  const now = useNow();
  const [mallId, setMallId] = useState<string | null>(chosenMallId);
  const [category, setCategory] = useState<Category | null>(null);
  const [isMembersOnly, setIsMembersOnly] = useState(false);
  const [isChoosingMall, setIsChoosingMall] = useState(false);
  const promos = usePromos(mallId ?? undefined);
  const shown = promos.items.filter(
    promo => !hasEnded(promo, now) && (!category || promo.category === category) && (!isMembersOnly || promo.memberOnly)
  );

  const mallOptions = [
    { value: null, label: t('promos.allMalls') },
    ...malls.map(({ id, name, city }) => ({ value: id, label: name, detail: city })),
  ];
  const categoryOptions = [{ value: null, label: t('common.all') }, ...useCategoryOptions()];
  const filters = (
    <Stack gap="none">
      <ChipScroller>
        <Chip
          icon="place"
          label={malls.find(({ id }) => id === mallId)?.name ?? t('promos.allMalls')}
          onPress={() => setIsChoosingMall(true)}
        />
        {isSignedIn && (
          <Chip
            role="checkbox"
            icon="star"
            label={t('promos.membersOnly')}
            isSelected={isMembersOnly}
            onPress={() => setIsMembersOnly(!isMembersOnly)}
          />
        )}
      </ChipScroller>
      <ChipRow label={t('promos.category')} options={categoryOptions} value={category} onChange={setCategory} />
      <OptionSheet
        isOpen={isChoosingMall}
        title={t('promos.mall')}
        onClose={() => setIsChoosingMall(false)}
        options={mallOptions}
        value={mallId}
        onChange={setMallId}
      />
    </Stack>
  );

  function clearFilters() {
    setCategory(null);
    setIsMembersOnly(false);
  }

  const empty =
    category || isMembersOnly
      ? { title: t('promos.noMatch.title'), action: { label: t('promos.noMatch.action'), onPress: clearFilters } }
      : { title: t('promos.empty.title'), message: t('promos.empty.message') };
  return (
    <ResourceList
      resource={promos}
      items={shown}
      keyOf={promo => promo.id}
      renderItem={promo => <PromoCard promo={promo} now={now} onPress={() => navigation.navigate('PromoDetail', { id: promo.id })} />}
      header={filters}
      intro={!isSignedIn && <JoinInvitation onJoin={signIn} isJoining={isSigningIn} />}
      empty={{ icon: 'local-offer', ...empty }}
    />
  );
}
