import { type ReactElement, useState } from 'react';

import { Button } from '~/components/Button';
import { isMatchingCode } from '~/domain/codePayload';
import { useCamera } from '~/hooks/useCamera';
import { useServices } from '~/hooks/useServices';

import { CameraFailurePrompt } from './CameraFailurePrompt';
import { CodeViewfinder } from './CodeViewfinder';
import { NightPrompt } from '../NightPrompt';
import type { ProofProps } from './proofProps';

const PROMPTS = {
  initial: {
    title: 'Scan your code',
    message: 'Take your phone to where it sleeps, and point it at the code you registered.',
  },
  rejected: {
    title: 'That’s a different code',
    message: 'Scan the one you registered, in the room where your phone sleeps.',
  },
};

interface CodeProofProps extends ProofProps {
  codePayload: string | null;
}

export function CodeProof({
  codePayload,
  alternatives,
  isFallback,
  onComplete,
}: CodeProofProps): ReactElement {
  const { haptics } = useServices();
  const camera = useCamera();
  const [rejectedPayloads, setRejectedPayloads] = useState<string[]>([]);
  const [areAlternativesVisible, setAreAlternativesVisible] = useState(isFallback);

  function handleScan(payload: string): void {
    if (isMatchingCode(payload, codePayload)) return onComplete();
    // The scanner reports a code on every frame in which it is in view.
    if (rejectedPayloads.includes(payload)) return;
    haptics.playFeedback('warning');
    setRejectedPayloads([...rejectedPayloads, payload]);
  }

  if (camera.failure !== null) {
    return (
      <CameraFailurePrompt failure={camera.failure} onRestart={camera.restartCamera}>
        {alternatives}
      </CameraFailurePrompt>
    );
  }
  return (
    <NightPrompt
      artwork={
        camera.isEnabled && <CodeViewfinder onScan={handleScan} onError={camera.handleError} />
      }
      {...(rejectedPayloads.length === 0 ? PROMPTS.initial : PROMPTS.rejected)}
    >
      {areAlternativesVisible ? (
        alternatives
      ) : (
        <Button
          label="Code not here?"
          variant="secondaryOnSky"
          onPress={() => setAreAlternativesVisible(true)}
        />
      )}
    </NightPrompt>
  );
}
