import type { ScreenProps } from '../../navigation/types';
import { TicketThread } from './TicketThread';

export function TicketDetailScreen({ route }: ScreenProps<'TicketDetail'>) {
  return <TicketThread id={route.params.id} />;
}
