import type * as ExpoKeepAwake from 'expo-keep-awake';

import type { KeepAwake } from '~/services/keepAwake';

export function createNativeKeepAwake(keepAwake: typeof ExpoKeepAwake): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      const tag = `daymark-${lockCount}`;
      void keepAwake.activateKeepAwakeAsync(tag);
      return () => void keepAwake.deactivateKeepAwake(tag);
    },
  };
}
