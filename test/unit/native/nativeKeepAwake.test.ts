import { createNativeKeepAwake } from '~/services/native/nativeKeepAwake';

it('keeps the screen on while one of two locks is held', () => {
  const activeTags = new Set();
  const keepAwake = createNativeKeepAwake({
    activateKeepAwakeAsync: (tag) => activeTags.add(tag),
    deactivateKeepAwake: (tag) => activeTags.delete(tag),
  });
  const releaseFirstLock = keepAwake.acquireLock();
  keepAwake.acquireLock();

  releaseFirstLock();

  expect(activeTags.size).toBe(1);
});
