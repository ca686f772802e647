import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { IconGlyph } from '../../components';
import type { ProductKind } from '../../services/generated';

export const PRODUCT_ICONS: Record<ProductKind, IconGlyph> = {
  single: TicketIcon,
  timed: TimerIcon,
  day: SunIcon,
  subscription: CalendarCheckIcon,
};
