import type { ReactElement } from 'react';

import { Button } from '~/components/Button';
import { useAppContext } from '~/hooks/useAppContext';
import type { CameraFailure } from '~/hooks/useCamera';

import { enablePermissions } from './requestPermissions';

const LABEL_BY_FAILURE: Record<CameraFailure, string> = {
  undetermined: 'Allow camera',
  denied: 'Open Settings',
  failed: 'Try again',
};

export interface CameraRecoveryProps {
  failure: CameraFailure;
  onRestart: () => void;
}

export function CameraRecoveryButton({ failure, onRestart }: CameraRecoveryProps): ReactElement {
  const context = useAppContext();
  return (
    <Button
      label={LABEL_BY_FAILURE[failure]}
      variant="primaryOnSky"
      onPress={failure === 'failed' ? onRestart : () => enablePermissions(context, ['camera'])}
    />
  );
}
