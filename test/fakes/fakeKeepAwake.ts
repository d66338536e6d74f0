import type { KeepAwake } from '~/services/keepAwake';

export interface FakeKeepAwake extends KeepAwake {
  lockCount: number;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    lockCount: 0,
    acquireLock() {
      keepAwake.lockCount += 1;
      return () => {
        keepAwake.lockCount -= 1;
      };
    },
  };
  return keepAwake;
}
