import type { ReactElement, ReactNode } from 'react';

import { SymbolArtwork } from '~/components/SymbolArtwork';
import {
  CameraRecoveryButton,
  type CameraRecoveryProps,
} from '~/features/permissions/CameraRecoveryButton';

import { NightPrompt } from '../NightPrompt';

const PROMPTS = {
  failed: { title: 'The camera didn’t start', message: 'Another app may be using it.' },
  permissionMissing: {
    title: 'Camera access is off',
    message: 'Daymark needs it to read your code. No photo is saved.',
  },
};

interface CameraFailurePromptProps extends CameraRecoveryProps {
  /** Further actions. */
  children?: ReactNode;
}

export function CameraFailurePrompt({
  failure,
  onRestart,
  children,
}: CameraFailurePromptProps): ReactElement {
  return (
    <NightPrompt
      artwork={<SymbolArtwork icon="videocam-off-outline" tone="night" />}
      {...(failure === 'failed' ? PROMPTS.failed : PROMPTS.permissionMissing)}
      recoveryAction={<CameraRecoveryButton failure={failure} onRestart={onRestart} />}
    >
      {children}
    </NightPrompt>
  );
}
