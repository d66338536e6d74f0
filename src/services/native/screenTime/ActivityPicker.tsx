import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DeviceActivitySelectionSheetView } from 'react-native-device-activity';

import type { AppSelection } from '~/domain/blockConfig';
import type { ActivityPickerProps } from '~/services/deviceViews';

/** The native view debounces selection events by 100 ms, so the last can follow the dismissal. */
const CLOSE_DELAY_MS = 300;

export function ActivityPicker({ selectionToken, onClose }: ActivityPickerProps): ReactElement {
  const isInitialEventRef = useRef(true);
  const selectionRef = useRef<AppSelection | null>(null);
  const [isDismissed, setIsDismissed] = useState(false);

  const reportSelection = useEffectEvent(() => onClose(selectionRef.current));

  useEffect(() => {
    if (!isDismissed) return;
    const timeoutId = setTimeout(() => reportSelection(), CLOSE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isDismissed]);

  return (
    <DeviceActivitySelectionSheetView
      // The native prop is a non-optional String.
      familyActivitySelection={selectionToken ?? undefined}
      onSelectionChange={({ nativeEvent }) => {
        // The first event is the initial selection. Its token can differ from `selectionToken`,
        // because the native view encodes the sets of apps again, in an unspecified order.
        if (isInitialEventRef.current) {
          isInitialEventRef.current = false;
          return;
        }
        selectionRef.current = {
          selectionToken: nativeEvent.familyActivitySelection ?? null,
          appCount: nativeEvent.applicationCount,
          categoryCount: nativeEvent.categoryCount,
          websiteCount: nativeEvent.webDomainCount,
        };
      }}
      onDismissRequest={() => setIsDismissed(true)}
      style={styles.anchor}
    />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', width: 1, height: 1 },
});
