// A bus leg's "Buy ticket", or the ticket or pass that makes it unnecessary.
import { useNavigation } from '@react-navigation/native';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Banner, Button, Text } from '../../../components';
import { getEpochMs, MINUTE_MS } from '../../../helpers/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSignInGate } from '../../../hooks/useSignInGate';
import type { Journey, SuggestedTicket } from '../../../services/generated';
import { useCurrentMinute } from '../useCurrentMinute';
import { CoverageCard } from './CoverageCard';
import { useTicketAdvice } from './useTicketAdvice';

/** In a narrower window the icon would push the price onto a second line. */
const MIN_ICON_WINDOW_WIDTH = 360;

interface TicketActionProps {
  journey: Journey;
  isFirstBusLeg: boolean;
}

export function TicketAction({ journey, isFirstBusLeg }: TicketActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const advice = useTicketAdvice(journey);

  if (advice.kind === 'none_fits') {
    return (
      <>
        {isFirstBusLeg && <Banner message={t('plan.ticket.noneFits')} />}
        <BuyButton />
      </>
    );
  }
  if (!isFirstBusLeg) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('plan.ticket.sameTicket')}
      </Text>
    );
  }

  switch (advice.kind) {
    case 'has_subscription':
      return (
        <CoverageCard
          title={t('plan.ticket.coveredBySubscription')}
          productName={advice.subscription.productName}
          onPress={() =>
            navigation.navigate('SubscriptionView', {
              subscriptionId: advice.subscription.id,
            })
          }
        />
      );
    case 'has_ticket':
      return (
        <CoverageCard
          title={t('plan.ticket.coveredByTicket')}
          productName={advice.ticket.productName}
          onPress={() =>
            navigation.navigate('TicketView', { ticketId: advice.ticket.id })
          }
        />
      );
    case 'buy_now':
      return <BuyButton suggestion={advice.suggestion} />;
    case 'buy_later':
      return (
        <>
          <BuyLaterBanner suggestion={advice.suggestion} />
          <BuyButton />
        </>
      );
  }
}

/** Without `suggestion`, the purchase screen opens with no product chosen. */
function BuyButton({ suggestion }: { suggestion?: SuggestedTicket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const hasRoomForIcon = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
  const openPurchase = useSignInGate('ticket', () =>
    navigation.navigate('TicketPurchase', {
      productId: suggestion?.productId ?? null,
    })
  );

  return (
    <Button
      isCompact
      variant={suggestion ? 'primary' : 'soft'}
      icon={hasRoomForIcon ? TicketIcon : undefined}
      label={
        suggestion
          ? t('plan.ticket.buyFor', {
              price: formatMoney(suggestion.priceMinor),
            })
          : t('plan.ticket.buy')
      }
      isDisabled={!isOnline}
      onPress={openPurchase}
    />
  );
}

function BuyLaterBanner({ suggestion }: { suggestion: SuggestedTicket }) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormatters();
  const nowMs = useCurrentMinute();
  const firstSafeMinute = Math.ceil(
    getEpochMs(suggestion.earliestPurchase) / MINUTE_MS
  );
  const time = formatShortDateTime(firstSafeMinute * MINUTE_MS, nowMs);

  return (
    <Banner
      tone="warning"
      icon={ClockIcon}
      title={t('plan.ticket.buyLaterTitle', { time })}
      message={t('plan.ticket.buyLaterMessage')}
    />
  );
}
