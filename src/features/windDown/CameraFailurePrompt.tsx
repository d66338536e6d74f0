import type { ReactElement, ReactNode } from 'react';

import { Button } from '~/components/Button';
import type { CameraFailure } from '~/features/mission/useMissionCamera';
import { enablePermissions } from '~/features/permissions/requestPermissions';
import { useAppContext } from '~/hooks/useAppContext';

import { NightPrompt } from './NightPrompt';
import { SymbolArtwork } from './SymbolArtwork';

const ACTION_LABELS: Record<CameraFailure, string> = {
  undetermined: 'Allow camera',
  denied: 'Open Settings',
  failed: 'Try again',
};

interface CameraFailurePromptProps {
  failure: CameraFailure;
  onRestart: () => void;
  /** Further actions. */
  children?: ReactNode;
}

export function CameraFailurePrompt({
  failure,
  onRestart,
  children,
}: CameraFailurePromptProps): ReactElement {
  const context = useAppContext();
  const needsPermission = failure !== 'failed';
  return (
    <NightPrompt
      artwork={<SymbolArtwork icon="videocam-off-outline" />}
      title={needsPermission ? 'Camera access is off' : 'The camera didn’t start'}
      message={
        needsPermission
          ? 'Daymark needs it to read your code. No picture is saved.'
          : 'Another app may be using it.'
      }
      fixAction={
        <Button
          label={ACTION_LABELS[failure]}
          variant="primaryOnSky"
          onPress={needsPermission ? () => enablePermissions(context, ['camera']) : onRestart}
        />
      }
    >
      {children}
    </NightPrompt>
  );
}
