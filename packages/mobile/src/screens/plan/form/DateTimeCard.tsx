// Quick steps for the usual cases, and the system picker for the rest.
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Chip, Row, Stepper, Text, Touchable } from '../../../components';
import { DAY_MS, getEpochMs, MINUTE_MS } from '../../../helpers/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { spacing, useTheme } from '../../../theme';

const STEP_MS = 15 * MINUTE_MS;
const QUICK_DAYS = ['today', 'tomorrow'] as const;

type PickerMode = 'date' | 'time';

interface DateTimeCardProps {
  epochMs: number;
  nowMs: number;
  onChange: (epochMs: number) => void;
}

export function DateTimeCard({ epochMs, nowMs, onChange }: DateTimeCardProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().device;
  const { colorScheme } = useTheme();
  const {
    addCityDays,
    formatTime,
    formatDate,
    getCityDate,
    language,
    timeZone,
  } = useFormatters();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);

  const getDayNumber = (instantMs: number) =>
    getEpochMs(getCityDate(instantMs)) / DAY_MS;
  const daysAhead = getDayNumber(epochMs) - getDayNumber(nowMs);
  const isQuickDay = QUICK_DAYS[daysAhead] !== undefined;

  function togglePicker(mode: PickerMode) {
    setPickerMode(pickerMode === mode ? null : mode);
  }

  /** Stops at the first quarter hour on the way to `targetMs`. */
  function stepTime(targetMs: number) {
    const roundSteps = targetMs > epochMs ? Math.floor : Math.ceil;
    onChange(roundSteps(targetMs / STEP_MS) * STEP_MS);
  }

  return (
    <Card style={styles.card}>
      <Stepper
        value={epochMs}
        min={nowMs - DAY_MS}
        max={Infinity}
        step={STEP_MS}
        onChange={stepTime}
      >
        <Touchable
          aria-label={t('plan.time.changeTime', { time: formatTime(epochMs) })}
          onPress={() => togglePicker('time')}
        >
          <Text variant="timer" color="accent">
            {formatTime(epochMs)}
          </Text>
        </Touchable>
      </Stepper>
      <Row style={styles.days}>
        {QUICK_DAYS.map((day, dayIndex) => (
          <Chip
            key={day}
            role="radio"
            label={t(`plan.time.${day}`)}
            isSelected={daysAhead === dayIndex}
            onPress={() => onChange(addCityDays(epochMs, dayIndex - daysAhead))}
          />
        ))}
        <Chip
          icon={CalendarBlankIcon}
          label={
            isQuickDay
              ? t('plan.time.otherDate')
              : formatDate(epochMs, 'EEE d MMM')
          }
          isSelected={!isQuickDay}
          onPress={() => togglePicker('date')}
        />
      </Row>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={new Date(epochMs)}
          timeZone={timeZone}
          language={language}
          colorScheme={colorScheme}
          accessibilityLabel={t(`plan.time.${pickerMode}`)}
          onChange={value => onChange(value.getTime())}
          onClose={() => setPickerMode(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.s },
  days: { flexWrap: 'wrap', justifyContent: 'center' },
});
