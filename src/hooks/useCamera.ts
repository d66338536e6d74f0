import { useCallback, useState } from 'react';

import type { CameraHandle } from '~/services/deviceViews';

import { useAppStore } from './useAppStore';
import { useIsScreenVisible } from './useIsScreenVisible';

export type CameraFailure = 'undetermined' | 'denied' | 'failed';

export interface CameraState {
  /** True while the preview should be mounted. */
  isEnabled: boolean;
  /** Set while the preview is running. */
  handle: CameraHandle | null;
  failure: CameraFailure | null;
  handleReady: (handle: CameraHandle) => void;
  handleError: () => void;
  restartCamera: () => void;
}

export function useCamera(): CameraState {
  const permission = useAppStore((state) => state.permissions?.camera);
  const isScreenVisible = useIsScreenVisible();
  const [handle, setHandle] = useState<CameraHandle | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  const isEnabled = permission === 'granted' && isScreenVisible && !hasFailed;
  if (!isEnabled && handle !== null) setHandle(null);

  function getFailure(): CameraFailure | null {
    if (permission === 'undetermined' || permission === 'denied') return permission;
    return hasFailed || permission === 'unavailable' ? 'failed' : null;
  }

  return {
    isEnabled,
    handle,
    failure: getFailure(),
    handleReady: setHandle,
    handleError,
    restartCamera: () => setHasFailed(false),
  };
}
