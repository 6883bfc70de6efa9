import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { EXAMPLES_TO_KNOW } from '../../domain/claims/till';
import { STANDING_DAYS } from '../../domain/claims/tillTeaching';
import { useMall } from '../../hooks/malls/useMall';
import { useTenantTills, useTillStandings } from '../../hooks/tills/useTills';
import type { ScreenProps } from '../../navigation/types';
import { AutomaticShare } from '../review/AutomaticShare';
import { ForgetDialog } from './ForgetDialog';
import { TillCard } from './TillCard';

export function TillsScreen({ navigation, route: { params } }: ScreenProps<'StaffTills'>) {
  const { t } = useTranslation();
  const { zoneOf } = useMall();
  const resource = useTenantTills(params.id);
  const standing = useTillStandings(resource.data?.mallId)(params.id);
  const [forgettingId, setForgettingId] = useState<string | null>(null);

  const footer = resource.data && (
    <Button icon="photo-camera" label={t('tills.specimen.add')} onPress={() => navigation.navigate('StaffSpecimen', params)} />
  );
  return (
    <Screen resource={resource} footer={footer}>
      <ResourceView resource={resource}>
        {({ tenantName, mallId, tills, specimens }) => (
          <>
            <SectionHeader title={tenantName} />
            {specimens.map(({ id, receiptNo, problem }) =>
              problem ? (
                <Banner
                  key={id}
                  tone="warning"
                  title={t('tills.specimen.unused', { receiptNo })}
                  message={t(`tills.specimen.problem.${problem}`)}
                />
              ) : (
                <Banner key={id} icon="document-scanner" message={t('tills.specimen.reading', { receiptNo })} />
              )
            )}
            {tills.map(till => (
              <TillCard key={till.id} till={till} zone={zoneOf(mallId)} onForget={() => setForgettingId(till.id)} />
            ))}
            {tills.length === 0 && (
              <EmptyState
                icon="point-of-sale"
                title={t('tills.empty.title')}
                message={t('tills.empty.message', { needed: EXAMPLES_TO_KNOW })}
              />
            )}
            {tills.some(({ isKnown }) => isKnown) && (
              <Text variant="small" color="textSecondary">
                {t('tills.about')}
              </Text>
            )}
            {standing && standing.claims > 0 && <AutomaticShare title={t('tills.share', { days: STANDING_DAYS })} {...standing} />}
          </>
        )}
      </ResourceView>
      {forgettingId && <ForgetDialog tillId={forgettingId} onClose={() => setForgettingId(null)} />}
    </Screen>
  );
}
