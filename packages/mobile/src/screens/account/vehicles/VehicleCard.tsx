import { useMutation } from '@tanstack/react-query';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  ConfirmSheet,
  IconButton,
  NumberPlate,
  Row,
  Text,
} from '../../../components';
import { formatPlate } from '../../../helpers/plates';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { VEHICLES_QUERY_KEY } from '../../../hooks/useVehicles';
import type { Vehicle } from '../../../services/generated';
import { removeVehicle } from '../../../services/vehicles';
import { spacing } from '../../../theme';

export function VehicleCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { showErrorToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const plate = formatPlate(vehicle.plate);

  const removal = useMutation({
    mutationFn: () => removeVehicle(api, vehicle.id),
    onSuccess: () =>
      queryClient.setQueryData<Vehicle[]>(VEHICLES_QUERY_KEY, vehicles =>
        vehicles?.filter(({ id }) => id !== vehicle.id)
      ),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <Card style={styles.card}>
      <Row gap="m" style={styles.details}>
        <NumberPlate plate={vehicle.plate} />
        <Text variant="label" color="textSecondary" style={styles.label}>
          {vehicle.label}
        </Text>
      </Row>
      <IconButton
        variant="plain"
        icon={TrashIcon}
        color="textSecondary"
        accessibilityLabel={t('account.vehicles.remove', { plate })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.vehicles.removeTitle', { plate })}
        message={t('account.vehicles.removeMessage')}
        action={{
          label: t('common.remove'),
          variant: 'danger',
          isLoading: removal.isPending,
          onPress: removal.mutate,
        }}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.m,
    paddingRight: spacing.s,
  },
  details: { flex: 1, flexWrap: 'wrap', rowGap: spacing.xs },
  label: { flexShrink: 1 },
});
