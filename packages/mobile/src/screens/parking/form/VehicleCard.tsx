import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, NumberPlate, Row, Text } from '../../../components';
import type { Vehicle } from '../../../services/generated';
import { spacing } from '../../../theme';

export type VehicleOption = Vehicle & { isParked: boolean };

interface VehicleCardProps extends ComponentProps<typeof Card> {
  vehicle: VehicleOption;
  trailing: ReactNode;
}

export function VehicleCard({
  vehicle,
  trailing,
  ...cardProps
}: VehicleCardProps) {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.card} {...cardProps}>
      <Row gap="m" style={styles.summary}>
        <NumberPlate plate={vehicle.plate} />
        <Text variant="caption" color="textSecondary">
          {vehicle.isParked ? t('parking.vehicle.parked') : vehicle.label}
        </Text>
      </Row>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingVertical: spacing.m,
  },
  summary: { flex: 1, flexWrap: 'wrap' },
});
