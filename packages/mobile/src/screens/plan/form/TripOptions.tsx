// The time chip and the mode toggles.
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip, Row } from '../../../components';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import type { TravelMode } from '../../../services/journeys';
import { TRAVEL_MODES } from '../travelModes';
import type { TripForm } from '../useTripForm';
import { ModeToggle } from './ModeToggle';

// Estimates in points: the margins, icons and paddings of the row, and one letter.
const ROW_CHROME_WIDTH = 256;
const CHARACTER_WIDTH = 7.5;

/** Whether the chips fit on one line with these labels. */
function useLabelsFit(labels: string[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = labels.join('').length * CHARACTER_WIDTH * fontScale;
  return ROW_CHROME_WIDTH + textWidth <= width;
}

export function TripOptions({
  trip,
  onEditTime,
}: {
  trip: TripForm;
  onEditTime: () => void;
}) {
  const { time, modes } = trip;
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormatters();
  const { showToast } = useToast();
  const timeLabel = useClockValue(nowMs =>
    time.kind === 'now'
      ? t('plan.time.nowChip')
      : t(`plan.time.${time.kind}Chip`, {
          time: formatShortDateTime(time.epochMs, nowMs),
        })
  );
  const hasModeLabels = useLabelsFit([
    timeLabel,
    ...TRAVEL_MODES.map(mode => t(`plan.modes.${mode}`)),
  ]);

  function toggleMode(toggledMode: TravelMode) {
    const newModes = TRAVEL_MODES.filter(mode =>
      mode === toggledMode ? !modes.includes(mode) : modes.includes(mode)
    );
    if (newModes.length > 0) trip.updateValues({ modes: newModes });
    else showToast({ tone: 'accent', title: t('plan.modes.lastMode') });
  }

  return (
    <Row gap="xs" isSpread>
      <Chip
        icon={ClockIcon}
        trailingIcon={CaretDownIcon}
        label={timeLabel}
        accessibilityLabel={t('plan.time.chipLabel', { value: timeLabel })}
        onPress={onEditTime}
      />
      <Row gap="xs" style={styles.modes}>
        {TRAVEL_MODES.map(mode => (
          <ModeToggle
            key={mode}
            mode={mode}
            hasLabel={hasModeLabels}
            isSelected={modes.includes(mode)}
            onPress={() => toggleMode(mode)}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ modes: { flexGrow: 1 } });
