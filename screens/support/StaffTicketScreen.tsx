import type { ScreenProps } from '../../navigation/types';
import { StaffTicketPane } from './StaffTicketPane';

export const StaffTicketScreen = ({ route }: ScreenProps<'StaffTicket'>) => <StaffTicketPane key={route.params.id} id={route.params.id} />;
