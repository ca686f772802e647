import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ParkingSession } from '../../../services/generated';
import { DurationPicker } from '../DurationPicker';
import { calculatePrice } from '../pricing';

interface ExtensionSheetProps {
  isOpen: boolean;
  session: ParkingSession;
  minutes: number;
  onChange: (minutes: number) => void;
  onContinue: () => void;
  onClose: () => void;
}

/** Offers the time that can be added, or says why none can. */
export function ExtensionSheet({
  session,
  minutes,
  onChange,
  onContinue,
  ...sheetProps
}: ExtensionSheetProps) {
  const { t } = useTranslation();
  const { formatDuration, formatMoney, formatTime } = useFormatters();
  const limit = session.extensionLimit;
  if (!limit) return null;

  if (limit.minutes === 0) {
    return (
      <Sheet
        {...sheetProps}
        title={t(`parking.extend.refusals.${limit.reason}.title`)}
        footer={
          <Button
            variant="secondary"
            label={t('parking.extend.acknowledge')}
            onPress={sheetProps.onClose}
          />
        }
      >
        <Text color="textSecondary">
          {t(`parking.extend.refusals.${limit.reason}.message`, {
            code: session.zoneCode,
            maximum: formatDuration(session.maxMinutes),
            time: formatTime(session.endAt),
          })}
        </Text>
      </Sheet>
    );
  }

  const price = formatMoney(calculatePrice(minutes, session.ratePer15MinMinor));
  return (
    <Sheet
      {...sheetProps}
      title={t('parking.extend.title')}
      footer={
        <Button
          label={t('parking.form.continue', { price })}
          onPress={onContinue}
        />
      }
    >
      <DurationPicker
        minutes={minutes}
        maxMinutes={limit.minutes}
        startsAt={session.endAt}
        onChange={onChange}
      />
    </Sheet>
  );
}
