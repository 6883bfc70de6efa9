import type { ScreenProps } from '../../navigation/types';
import { PersonPane } from './PersonPane';

export function StaffPersonScreen({ route: { params }, navigation }: ScreenProps<'StaffPerson'>) {
  return <PersonPane key={params.id} id={params.id} onDismissed={navigation.goBack} />;
}
