import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { ResourceView } from '../components/ResourceView';
import { Screen } from '../components/Screen';
import { Stack } from '../components/Stack';
import { StatusBadge } from '../components/StatusBadge';
import { useChooseMall, useChosenMall } from '../hooks/malls/useMall';
import { useNearbyMalls } from '../hooks/malls/useNearbyMalls';
import type { ScreenProps } from '../navigation/types';
import { Welcome } from './account/Welcome';

function MallPicker({ welcome, onChosen }: { welcome?: ReactNode; onChosen?: () => void }) {
  const { t } = useTranslation();
  const { resource, malls, locate, isLocated, isLocating, isUnavailable } = useNearbyMalls();
  const chooseMall = useChooseMall();
  const [tappedId, setTappedId] = useState(useChosenMall()?.id);
  const selectedId = tappedId ?? (isLocated ? malls[0]?.mall.id : undefined);
  const distance = (km: number) => (km < 1 ? t('account.malls.veryNear') : t('account.malls.distance', { km: Math.round(km) }));

  function confirm() {
    if (selectedId) chooseMall(selectedId);
    onChosen?.();
  }

  const footer = malls.length > 0 && (
    <Button label={t(selectedId ? 'common.continue' : 'nav.mallPicker')} isDisabled={!selectedId} onPress={confirm} />
  );
  const list = (
    <>
      <Stack role="radiogroup" aria-label={t('nav.mallPicker')} gap="sm">
        {malls.map(({ mall, km }, index) => (
          <Card key={mall.id} isFlush isSelected={mall.id === selectedId}>
            <ListRow
              role="radio"
              aria-checked={mall.id === selectedId}
              icon={mall.format === 'home_living' ? 'chair' : 'storefront'}
              title={mall.name}
              subtitle={`${t(`common.mallFormat.${mall.format}`)}\n${mall.city}${km === null ? '' : ` · ${distance(km)}`}`}
              trailing={
                mall.id === selectedId ? <Icon name="radio-button-checked" color="primary" /> : <Icon name="radio-button-unchecked" />
              }
              onPress={() => setTappedId(mall.id)}
            >
              {isLocated && index === 0 && <StatusBadge tone="success" label={t('account.malls.nearest')} />}
            </ListRow>
          </Card>
        ))}
      </Stack>
      {isUnavailable && <Banner tone="neutral" icon="location-off" message={t('account.malls.locationOff')} />}
      {!isLocated && (
        <Button variant="text" icon="my-location" label={t('account.malls.useLocation')} isLoading={isLocating} onPress={locate} />
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon="storefront"
      title={t('account.malls.emptyTitle')}
      message={t('account.malls.emptyMessage')}
      action={{ label: t('common.retry'), onPress: resource.refresh }}
    />
  );

  return (
    <Screen hasTopInset={Boolean(welcome)} resource={resource} footer={footer}>
      {welcome}
      <ResourceView resource={resource}>{() => (malls.length > 0 ? list : empty)}</ResourceView>
    </Screen>
  );
}

export function FirstMallScreen() {
  const { t } = useTranslation();
  return <MallPicker welcome={<Welcome title={t('account.malls.welcome')} message={t('account.malls.intro')} />} />;
}

export function ChangeMallScreen({ navigation }: ScreenProps<'MallPicker'>) {
  return <MallPicker onChosen={navigation.goBack} />;
}
