// The camera with its viewfinder and torch. A bike's code starts the unlock at once.
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, IconButton, Text } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { describeError } from '../../../i18n/describeError';
import { createStylesHook, radius, spacing } from '../../../theme';
import { parseBikeCode } from './parseBikeCode';
import { useUnlockMutation, type UnlockTerms } from './useUnlockMutation';
import { Viewfinder } from './Viewfinder';

interface ScannerViewProps extends UnlockTerms {
  qrCodePrefix: string;
  isPaused: boolean;
  onUnavailable: () => void;
}

export function ScannerView({
  qrCodePrefix,
  isPaused,
  onUnavailable,
  ...terms
}: ScannerViewProps) {
  const { t } = useTranslation();
  const { QrScanner } = useServices().device;
  const styles = useStyles();
  const mutation = useUnlockMutation(terms);
  // The camera reports a code on every frame, faster than state updates.
  const hasSubmitted = useRef(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCodeForeign, setIsCodeForeign] = useState(false);

  function handleScan(code: string) {
    if (isPaused || hasSubmitted.current) return;
    const bikeId = parseBikeCode(code, qrCodePrefix);
    setIsCodeForeign(!bikeId);
    if (!bikeId) return;
    hasSubmitted.current = true;
    mutation.mutate(bikeId);
  }

  function resumeScanning() {
    hasSubmitted.current = false;
    mutation.reset();
  }

  const refusal = mutation.error && describeError(t, mutation.error);
  useAnnouncement(
    isCodeForeign ? t('bikes.scanner.foreignTitle') : refusal?.title
  );

  return (
    <>
      <View style={styles.camera}>
        <QrScanner
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onUnavailable={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.viewfinder}>
          <Viewfinder isBusy={mutation.isPending} />
        </View>
        <IconButton
          variant="floating"
          icon={FlashlightIcon}
          weight={isTorchOn ? 'fill' : 'regular'}
          color={isTorchOn ? 'accent' : 'textPrimary'}
          accessibilityLabel={t(
            isTorchOn ? 'bikes.scanner.torchOff' : 'bikes.scanner.torchOn'
          )}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      {refusal && (
        <Banner
          tone="danger"
          {...refusal}
          action={{
            label: t('bikes.scanner.scanAgain'),
            onPress: resumeScanning,
          }}
        />
      )}
      {isCodeForeign && (
        <Banner
          tone="warning"
          title={t('bikes.scanner.foreignTitle')}
          message={t('bikes.scanner.foreignMessage')}
        />
      )}
      {!refusal && !isCodeForeign && (
        <Text weight="medium" align="center" style={styles.instruction}>
          {t('bikes.scanner.instruction')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  camera: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.l,
    borderRadius: radius.activeCard,
    backgroundColor: colors.black,
    overflow: 'hidden',
  },
  viewfinder: {
    position: 'absolute',
    inset: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  instruction: { paddingVertical: spacing.xs },
}));
