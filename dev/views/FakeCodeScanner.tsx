import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';
import type { CodeScannerProps } from '~/services/deviceViews';

import { usePolledDevice } from '../device/device';
import { BEDSIDE_CODE } from '../sampleData/sampleCodes';

const SCAN_INTERVAL_MS = 400;

/** Draws a bedside table, and reports the code that the scene has in view. */
export function FakeCodeScanner({ isTorchOn, onScan }: CodeScannerProps): ReactElement {
  const { scene, services } = usePolledDevice();
  const payload = scene.getCodeInView();

  const reportCode = useEffectEvent(() => {
    const currentPayload = scene.getCodeInView();
    if (currentPayload !== null) onScan(currentPayload);
  });

  useEffect(() => {
    const cancelTimer = services.clock.setInterval(() => reportCode(), SCAN_INTERVAL_MS);
    return () => {
      cancelTimer();
      // The next scanner starts with no code in view.
      scene.setCodeInView(null);
    };
  }, [scene, services]);

  return (
    <Svg width="100%" height="100%" viewBox="0 0 240 240" style={StyleSheet.absoluteFill}>
      <Rect width={240} height={240} fill="#3D3029" />
      <Path d="M0 44h240M0 98h240M0 152h240M0 206h240" stroke="#332822" strokeWidth={2} />
      {payload !== null && (
        <G transform="rotate(-6 120 120)">
          <Rect
            x={44}
            y={-20}
            width={152}
            height={206}
            rx={6}
            fill={payload === BEDSIDE_CODE ? '#35575A' : '#74423A'}
          />
          <Path
            d="M64 36h112M64 50h112M64 64h70"
            stroke="#FFFFFF"
            strokeOpacity={0.25}
            strokeWidth={5}
          />
          <Rect x={62} y={88} width={116} height={68} rx={4} fill="#DDD6C8" />
          {[...payload].map((digit, index) => (
            <Rect
              key={index}
              x={72 + index * 7.6}
              y={98}
              width={1.5 + ((Number(digit) + index * index) % 5)}
              height={48}
              fill="#22252E"
            />
          ))}
        </G>
      )}
      {isTorchOn && <Rect width={240} height={240} fill="#FFF6E0" fillOpacity={0.22} />}
    </Svg>
  );
}
