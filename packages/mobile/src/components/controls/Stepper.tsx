import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../content/Text';
import { IconButton } from './IconButton';

interface StepperProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Replaces the number between the buttons. */
  children?: ReactNode;
}

export function Stepper({
  value,
  min,
  max,
  step = 1,
  onChange,
  children,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        accessibilityLabel={t('common.decrease')}
        isDisabled={value - step < min}
        onPress={() => onChange(value - step)}
      />
      <View aria-live="polite" collapsable={false} style={styles.value}>
        {children ?? (
          <Text variant="title" isTabular>
            {value}
          </Text>
        )}
      </View>
      <IconButton
        icon={PlusIcon}
        accessibilityLabel={t('common.increase')}
        isDisabled={value + step > max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  value: { flexShrink: 1, minWidth: spacing.xxl, alignItems: 'center' },
});
