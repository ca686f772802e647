import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { NumpadIcon } from 'phosphor-react-native/src/icons/Numpad';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  OfflineBanner,
  QueryFallback,
  StackScreen,
} from '../../../components';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { StackScreenProps } from '../../../navigation/params';
import { useTrackedRide } from '../ride/useTrackedRide';
import { useBikeStations } from '../stations/useBikeStations';
import { BikeNumberSheet } from './BikeNumberSheet';
import { ChargeCaptions } from './ChargeCaptions';
import { ScannerView } from './ScannerView';
import { useCameraPermission } from './useCameraPermission';

export function BikeScannerScreen({ route }: StackScreenProps<'BikeScanner'>) {
  const { stationId } = route.params;
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useBikeStations();
  const permission = useCameraPermission();
  const hasRide = useTrackedRide() !== null;
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const [isEnteringNumber, setIsEnteringNumber] = useState(false);

  useEffect(() => {
    if (hasRide) openTab('Bikes', { stationId });
  }, [hasRide, openTab, stationId]);

  if (!query.data) {
    return (
      <StackScreen isModal title={t('bikes.scanner.title')}>
        <QueryFallback query={query} />
      </StackScreen>
    );
  }

  const { tariff, qrCodePrefix } = query.data;
  const isDenied = permission !== 'granted' && permission !== 'requesting';
  const numberButton = (
    <Button
      variant={isDenied || isCameraUnavailable ? 'primary' : 'secondary'}
      icon={NumpadIcon}
      label={t('bikes.unlock.enterNumber')}
      onPress={() => setIsEnteringNumber(true)}
    />
  );

  return (
    <StackScreen isModal title={t('bikes.scanner.title')} footer={numberButton}>
      <OfflineBanner message={t('bikes.unlock.offline')} />
      {isDenied && <NoCameraState reason="denied" />}
      {isCameraUnavailable && <NoCameraState reason="unavailable" />}
      {permission === 'granted' && !isCameraUnavailable && (
        <>
          <ScannerView
            stationId={stationId}
            tariff={tariff}
            qrCodePrefix={qrCodePrefix}
            isPaused={isEnteringNumber}
            onUnavailable={() => setIsCameraUnavailable(true)}
          />
          <ChargeCaptions tariff={tariff} />
        </>
      )}
      <BikeNumberSheet
        isOpen={isEnteringNumber}
        stationId={stationId}
        tariff={tariff}
        onClose={() => setIsEnteringNumber(false)}
      />
    </StackScreen>
  );
}

function NoCameraState({ reason }: { reason: 'denied' | 'unavailable' }) {
  const { t } = useTranslation();
  const { links } = useServices().device;
  const { showErrorToast } = useToast();
  const settingsAction = {
    variant: 'soft' as const,
    label: t('common.openSettings'),
    onPress: () => void links.openSettings().catch(showErrorToast),
  };

  return (
    <EmptyState
      icon={CameraSlashIcon}
      title={t(`bikes.scanner.${reason}.title`)}
      message={t(`bikes.scanner.${reason}.message`)}
      action={reason === 'denied' ? settingsAction : undefined}
    />
  );
}
