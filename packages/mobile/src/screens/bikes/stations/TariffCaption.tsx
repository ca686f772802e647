import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BikeTariff } from '../../../services/generated';
import { IconCaption } from '../IconCaption';

export function TariffCaption({ tariff }: { tariff: BikeTariff }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const text = t('bikes.tariff', {
    fee: formatMoney(tariff.unlockFeeMinor),
    rate: formatMoney(tariff.ratePerMinuteMinor),
  });
  return <IconCaption icon={CoinsIcon} text={text} />;
}
