import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DeviceActivitySelectionSheetView } from 'react-native-device-activity';

import type { AppSelection } from '~/domain/blockConfig';
import type { ActivityPickerProps } from '~/services/deviceViews';

/** The native view debounces selection events by 100 ms, so the last can follow the dismissal. */
const CLOSE_DELAY_MS = 300;

export function ActivityPicker({ selectionToken, onClose }: ActivityPickerProps): ReactElement {
  const selectionRef = useRef<AppSelection | null>(null);
  const [isDismissed, setIsDismissed] = useState(false);

  const reportSelection = useEffectEvent(() => {
    // The native view also emits its initial selection.
    const isUnchanged = selectionRef.current?.selectionToken === selectionToken;
    onClose(isUnchanged ? null : selectionRef.current);
  });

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
