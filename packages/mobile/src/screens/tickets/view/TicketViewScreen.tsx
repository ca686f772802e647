import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryFallback, StackScreen } from '../../../components';
import { useActiveTickets } from '../../../hooks/useActiveTickets';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import type { StackScreenProps } from '../../../navigation/params';
import { getTicket } from '../../../services/tickets';
import { usePastTickets } from '../history/usePastTickets';
import { EndedTicket } from './EndedTicket';
import { TicketPager } from './TicketPager';
import { useKeepAwake } from './useKeepAwake';

export function TicketViewScreen({ route }: StackScreenProps<'TicketView'>) {
  const { ticketId } = route.params;
  const { tickets } = useActiveTickets();
  const ticket = tickets.find(({ id }) => id === ticketId);
  useKeepAwake(ticket !== undefined);

  if (!ticket) return <PastTicket ticketId={ticketId} />;

  const orderTickets = tickets.filter(
    ({ orderId }) => orderId === ticket.orderId
  );
  return (
    <TicketPager key={ticketId} tickets={orderTickets} initialTicket={ticket} />
  );
}

function PastTicket({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatDateTime } = useFormatters();
  const listedTicket = usePastTickets().pastTickets.find(
    ({ id }) => id === ticketId
  );
  const query = useQuery({
    queryKey: ['tickets', ticketId],
    queryFn: () => getTicket(api, ticketId),
    enabled: listedTicket === undefined,
  });
  const ticket = listedTicket ?? query.data;
  const title = t('tickets.view.ticket');

  if (!ticket) {
    return (
      <StackScreen isModal title={title}>
        <QueryFallback query={query} />
      </StackScreen>
    );
  }

  const { validFrom, validUntil } = ticket;
  const period =
    validFrom && validUntil
      ? { from: formatDateTime(validFrom), until: formatDateTime(validUntil) }
      : undefined;
  return <EndedTicket title={title} item={ticket} period={period} />;
}
