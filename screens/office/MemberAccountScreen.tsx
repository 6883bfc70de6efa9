import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../contexts/useFormat';
import { useStaffMember } from '../../hooks/points/useStaffMembers';
import type { ScreenProps } from '../../navigation/types';
import { MemberHeading } from '../points/MemberHeading';
import { CorrectSheet, DeletionSheet, MoveSheet } from './MemberSheets';

const ACTIONS = [
  { name: 'correct', icon: 'edit', Sheet: CorrectSheet },
  { name: 'move', icon: 'swap-horiz', Sheet: MoveSheet },
  { name: 'delete', icon: 'delete-outline', Sheet: DeletionSheet },
] as const;

export function MemberAccountScreen({ route }: ScreenProps<'StaffMemberAccount'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const resource = useStaffMember(route.params.id);
  const [opened, setOpened] = useState<(typeof ACTIONS)[number] | null>(null);
  return (
    <Screen resource={resource}>
      <ResourceView resource={resource}>
        {member => (
          <>
            <MemberHeading member={member} />
            <Card>
              <DetailRow label={t('account.firstProfile.birthDate')}>
                {member.birthDate ? format.date(member.birthDate) : t('common.none')}
              </DetailRow>
            </Card>
            <Card isFlush>
              {ACTIONS.map(action => (
                <ListRow
                  key={action.name}
                  icon={action.icon}
                  tone={action.name === 'delete' ? 'error' : undefined}
                  title={t(`office.account.${action.name}`)}
                  onPress={() => setOpened(action)}
                />
              ))}
            </Card>
            {opened && <opened.Sheet member={member} onClose={() => setOpened(null)} />}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
