import type { ScreenProps } from '../../navigation/types';
import { MemberLedger } from './MemberLedger';

export function StaffMemberScreen({ route }: ScreenProps<'StaffMember'>) {
  return <MemberLedger key={route.params.id} id={route.params.id} />;
}
