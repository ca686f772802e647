import { memo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, useTheme } from '../../theme';

/** The standard's four modules, for a code of 37 or more modules a side. */
const QUIET_ZONE_FRACTION = 0.09;

interface QrCodeProps {
  payload: string;
  /** The side in points, with the quiet zone. */
  size: number;
}

/** Black on white in both themes, as scanners expect. */
export const QrCode = memo(function QrCode({ payload, size }: QrCodeProps) {
  const { black, white } = useTheme().colors;
  const padding = Math.ceil(size * QUIET_ZONE_FRACTION);

  return (
    <View
      style={{ padding, borderRadius: radius.input, backgroundColor: white }}
    >
      <QRCode
        testID="qr-code"
        value={payload}
        size={size - 2 * padding}
        color={black}
        backgroundColor={white}
      />
    </View>
  );
});
