module.exports = {
  dependencies: {
    // iOS reads QR codes with AVFoundation; ML Kit breaks simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
