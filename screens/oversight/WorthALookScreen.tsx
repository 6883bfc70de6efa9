import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ResourceList } from '../../components/ResourceList';
import { Text } from '../../components/Text';
import { TwoPane } from '../../components/TwoPane';
import { useScreenSize } from '../../contexts/useScreenSize';
import { usePeopleToCheck } from '../../hooks/oversight/useOversight';
import type { ScreenProps } from '../../navigation/types';
import { PersonPane } from './PersonPane';

export function WorthALookScreen({ navigation }: ScreenProps<'WorthALook'>) {
  const { t } = useTranslation();
  const { fitsTwoPanes } = useScreenSize();
  const people = usePeopleToCheck();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const list = (
    <ResourceList
      resource={people}
      items={people.items}
      keyOf={person => person.id}
      intro={
        <Text variant="small" color="textSecondary">
          {t('oversight.intro')}
        </Text>
      }
      empty={{ icon: 'task-alt', title: t('oversight.empty.title'), message: t('oversight.empty.message') }}
      renderItem={({ id, name, signs }) => (
        <Card
          isSelected={fitsTwoPanes && id === selectedId}
          onPress={() => (fitsTwoPanes ? setSelectedId(id) : navigation.navigate('StaffPerson', { id }))}
        >
          <Text variant="strong">{name || t('points.staff.unnamed')}</Text>
          {signs.map(({ sentence }) => (
            <Text key={sentence} variant="small" color="textSecondary">
              {sentence}
            </Text>
          ))}
        </Card>
      )}
    />
  );
  return (
    <TwoPane
      list={list}
      detail={fitsTwoPanes && selectedId && <PersonPane key={selectedId} id={selectedId} onDismissed={() => setSelectedId(null)} />}
      placeholder={<EmptyState icon="person-search" tone="neutral" title={t('oversight.choose')} />}
    />
  );
}
