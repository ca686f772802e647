import { useNavigation } from '@react-navigation/native';
import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { LetterCirclePIcon } from 'phosphor-react-native/src/icons/LetterCircleP';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useTranslation } from 'react-i18next';
import { Banner, IconTile, ListCard, ListRow } from '../../../components';
import { formatPlate } from '../../../helpers/plates';
import type { Instant } from '../../../helpers/time';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenTab } from '../../../hooks/useOpenTab';
import type { DeletionBlocker } from '../../../services/generated';
import { getLatestEndMs, listBlockerKinds } from './summarizeBlockers';

const BLOCKER_ICONS = {
  ticket: TicketIcon,
  parking: LetterCirclePIcon,
  ride: BicycleIcon,
  payment: CreditCardIcon,
};

function useEndTimeFormatter() {
  const { getCityDate, formatShortDateTime } = useFormatters();
  const today = useClockValue(getCityDate);
  return (endsAt: Instant) => formatShortDateTime(endsAt, today);
}

export function BlockerList({ blockers }: { blockers: DeletionBlocker[] }) {
  const { t } = useTranslation();
  const formatEndTime = useEndTimeFormatter();
  const latestEndMs = getLatestEndMs(blockers);
  const reason = t('deletion.blocked.reason', {
    items: listBlockerKinds(t, blockers),
  });
  const advice =
    latestEndMs === null
      ? t('deletion.blocked.retryLater', { count: blockers.length })
      : t('deletion.blocked.retryAfter', { time: formatEndTime(latestEndMs) });

  return (
    <>
      <Banner
        tone="warning"
        title={t('errors.deletion_blocked.title')}
        message={`${reason} ${advice}`}
      />
      <ListCard>
        {blockers.map(blocker => (
          <BlockerRow key={blocker.id} blocker={blocker} />
        ))}
      </ListCard>
    </>
  );
}

function BlockerRow({ blocker }: { blocker: DeletionBlocker }) {
  const { kind, id, productName, plate, endsAt } = blocker;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { getLocalizedText } = useFormatters();
  const formatEndTime = useEndTimeFormatter();

  const name = productName
    ? getLocalizedText(productName)
    : t(`deletion.blocked.names.${kind}`);
  const endTimeKey = kind === 'payment' ? 'settlesBy' : 'endsAt';
  const subtitle = endsAt
    ? t(`deletion.blocked.${endTimeKey}`, { time: formatEndTime(endsAt) })
    : t('deletion.blocked.inProgress');
  const handlersByKind = {
    ticket: () => navigation.navigate('TicketView', { ticketId: id }),
    parking: () => openTab('Parking', { sessionId: id }),
    ride: () => openTab('Bikes'),
    payment: () => openTab('Tickets'),
  };

  return (
    <ListRow
      leading={<IconTile icon={BLOCKER_ICONS[kind]} />}
      title={plate ? `${name} · ${formatPlate(plate)}` : name}
      subtitle={subtitle}
      onPress={handlersByKind[kind]}
    />
  );
}
