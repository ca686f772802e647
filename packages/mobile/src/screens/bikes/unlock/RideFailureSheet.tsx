import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, Sheet } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import type { BikeRide } from '../../../services/generated';
import { useTrackedRide } from '../ride/useTrackedRide';
import { describeFailure } from './describeFailure';

const APPEARANCE_BY_LOCK_STATE = {
  locked: { icon: LockKeyIcon, tone: 'danger' },
  unlocked: { icon: ArrowUUpLeftIcon, tone: 'warning' },
  docked: { icon: CheckCircleIcon, tone: 'success' },
} as const;

export function RideFailureSheet() {
  const { t } = useTranslation();
  const { stores } = useServices();
  const ride = useTrackedRide();
  const closeSheet = () => stores.bikes.setState({ isAcknowledged: true });

  return (
    <Sheet
      isOpen={ride?.status === 'failed'}
      title={ride ? describeFailure(t, ride).outcome : ''}
      onClose={closeSheet}
    >
      {ride && <FailureDetail ride={ride} onClose={closeSheet} />}
    </Sheet>
  );
}

function FailureDetail({
  ride,
  onClose,
}: {
  ride: BikeRide;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const isBikeOut =
    ride.lateUnlockState === 'unlocked' || ride.startedAt !== null;

  return (
    <>
      <EmptyState
        isCompact
        {...APPEARANCE_BY_LOCK_STATE[ride.lateUnlockState ?? 'locked']}
        {...describeFailure(t, ride)}
      />
      <Banner
        tone="success"
        title={t('bikes.failure.noCharge')}
        message={t('bikes.failure.noChargeMessage')}
      />
      <Button
        label={t(isBikeOut ? 'common.done' : 'bikes.failure.tryAgain')}
        onPress={onClose}
      />
    </>
  );
}
