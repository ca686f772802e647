import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { usePayment } from '../../../components/payment/usePayment';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useServices } from '../../../hooks/useServices';
import type { ParkingZone, Vehicle } from '../../../services/generated';
import { startSession } from '../../../services/parking';
import { calculatePrice } from '../pricing';

/** The blanks of an incomplete form are never sent: its sheet cannot open. */
function createQuote(
  vehicle: Vehicle | undefined,
  zone: ParkingZone | undefined,
  durationMinutes: number
) {
  return {
    vehicleId: vehicle?.id ?? '',
    plate: vehicle?.plate ?? '',
    zoneCode: zone?.code ?? '',
    zoneName: zone?.name ?? '',
    durationMinutes,
    amountMinor: calculatePrice(durationMinutes, zone?.ratePer15MinMinor ?? 0),
  };
}

/** `quote` is frozen while the sheet is open, so a new fix cannot change the zone. */
export function useSessionPayment(
  ...selection: Parameters<typeof createQuote>
) {
  const { t } = useTranslation();
  const { api, stores } = useServices();
  const { formatDuration } = useFormatters();
  const openTab = useOpenTab();
  const currentQuote = createQuote(...selection);
  const [quote, setQuote] = useState(currentQuote);
  const { vehicleId, zoneCode, durationMinutes, amountMinor } = quote;
  const duration = formatDuration(durationMinutes);

  const payment = usePayment({
    key: `parking:${vehicleId}:${zoneCode}:${durationMinutes}`,
    type: 'parking',
    lines: [{ label: t('parking.form.orderLine', { duration }), amountMinor }],
    async submitOrder(fields) {
      const request = { vehicleId, zoneCode, durationMinutes };
      const { order } = await startSession(api, request, fields);
      stores.parking.setState({ lastVehicleId: vehicleId });
      return order;
    },
    onPaid(order) {
      const { sessions } = stores.parking.getState();
      const session = sessions.find(({ orderIds }) =>
        orderIds.includes(order.id)
      );
      openTab('Parking', { sessionId: session?.id });
    },
  });

  if (!payment.isOpen && !shallow(quote, currentQuote)) setQuote(currentQuote);
  return { payment, quote };
}
