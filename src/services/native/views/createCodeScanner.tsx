import type { BarcodeSettings, CameraView as ExpoCameraView } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CodeScannerProps } from '~/services/deviceViews';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'aztec',
    'codabar',
    'code128',
    'code39',
    'code93',
    'datamatrix',
    'ean13',
    'ean8',
    'itf14',
    'pdf417',
    'qr',
    'upc_a',
    'upc_e',
  ],
};

export function createCodeScanner(
  CameraView: typeof ExpoCameraView,
): ComponentType<CodeScannerProps> {
  return function CodeScanner({ isTorchOn, onScan, onError }: CodeScannerProps): ReactElement {
    return (
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={({ data }) => {
          // A code with a binary payload has no `data`.
          if (data) onScan(data);
        }}
        onMountError={() => onError()}
      />
    );
  };
}
