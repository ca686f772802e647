import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { LetterCirclePIcon } from 'phosphor-react-native/src/icons/LetterCircleP';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import type { IconGlyph } from '../../components';
import type { OrderType } from '../../services/generated';

export const ORDER_ICONS: Record<OrderType, IconGlyph> = {
  ticket: TicketIcon,
  subscription: CalendarCheckIcon,
  parking: LetterCirclePIcon,
  bike: BicycleIcon,
};
