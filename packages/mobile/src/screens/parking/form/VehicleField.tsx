import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chevron,
  IconTile,
  ListCard,
  ListRow,
  SelectionMark,
  Sheet,
} from '../../../components';
import { formatPlate } from '../../../helpers/plates';
import { VehicleCard, type VehicleOption } from './VehicleCard';

interface VehicleFieldProps {
  vehicles: VehicleOption[];
  selectedVehicle: VehicleOption | undefined;
  onChange: (vehicleId: string) => void;
  onAdd: () => void;
}

function AddPlateCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={PlusIcon} tone="accent" />}
        title={t('parking.vehicle.addFirst')}
        subtitle={t('parking.vehicle.addHint')}
        onPress={onPress}
      />
    </ListCard>
  );
}

export function VehicleField({
  vehicles,
  selectedVehicle,
  onChange,
  onAdd,
}: VehicleFieldProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  if (!selectedVehicle) return <AddPlateCard onPress={onAdd} />;

  function selectVehicle(vehicleId: string) {
    setIsChoosing(false);
    onChange(vehicleId);
  }

  function addVehicle() {
    setIsChoosing(false);
    onAdd();
  }

  return (
    <>
      <VehicleCard
        vehicle={selectedVehicle}
        aria-label={t('parking.vehicle.changeLabel', {
          plate: formatPlate(selectedVehicle.plate),
        })}
        trailing={<Chevron />}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isOpen={isChoosing}
        title={t('parking.vehicle.choose')}
        onClose={() => setIsChoosing(false)}
        footer={
          <Button
            variant="soft"
            icon={PlusIcon}
            label={t('parking.vehicle.add')}
            onPress={addVehicle}
          />
        }
      >
        {vehicles.map(vehicle => {
          const isSelected = vehicle.id === selectedVehicle.id;
          return (
            <VehicleCard
              key={vehicle.id}
              vehicle={vehicle}
              role="radio"
              aria-checked={isSelected}
              aria-disabled={vehicle.isParked}
              isSelected={isSelected}
              trailing={
                !vehicle.isParked && <SelectionMark isSelected={isSelected} />
              }
              onPress={
                vehicle.isParked ? undefined : () => selectVehicle(vehicle.id)
              }
            />
          );
        })}
      </Sheet>
    </>
  );
}
