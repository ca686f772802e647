import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Chip, Stepper, Text } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { STEP_MINUTES } from './pricing';
import { useEndTime } from './useEndTime';

/** The screen width, in points at the default text size, that five chips need. */
const FIVE_CHIP_WIDTH = 375;

interface DurationPickerProps {
  minutes: number;
  maxMinutes: number;
  /** When the chosen time begins; now by default. */
  startsAt?: string;
  onChange: (minutes: number) => void;
}

function listShortcuts(maxMinutes: number, count: number): number[] {
  const preferredMinutes = [30, 60, 120, 240, 15, 45];
  return preferredMinutes
    .filter(minutes => minutes <= maxMinutes)
    .slice(0, count)
    .sort((left, right) => left - right);
}

export function DurationPicker({
  minutes,
  maxMinutes,
  startsAt,
  onChange,
}: DurationPickerProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const shortcutCount = width / fontScale < FIVE_CHIP_WIDTH ? 4 : 5;
  const endTime = useEndTime(minutes, startsAt);

  return (
    <Card style={styles.card}>
      <Stepper
        value={minutes}
        min={STEP_MINUTES}
        max={maxMinutes}
        step={STEP_MINUTES}
        onChange={onChange}
      >
        <Text variant="display" align="center" isTabular>
          {formatDuration(minutes)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center" isTabular>
          {t('parking.duration.until', { time: endTime })}
        </Text>
      </Stepper>
      <View role="radiogroup" style={styles.shortcuts}>
        {listShortcuts(maxMinutes, shortcutCount).map(shortcutMinutes => (
          <Chip
            key={shortcutMinutes}
            role="radio"
            label={formatDuration(shortcutMinutes)}
            isSelected={shortcutMinutes === minutes}
            onPress={() => onChange(shortcutMinutes)}
            style={styles.shortcut}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.s, paddingVertical: spacing.m },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  shortcut: { flexGrow: 1 },
});
