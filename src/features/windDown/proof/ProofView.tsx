import { type ReactElement, useEffect, useState } from 'react';

import { MS_PER_MINUTE } from '~/domain/time';
import { listAlternativeProofs, type WindDown } from '~/domain/windDown';
import { useHasElapsed } from '~/hooks/useHasElapsed';
import { useServices } from '~/hooks/useServices';

import { ChargerProof } from './ChargerProof';
import { CodeProof } from './CodeProof';
import { FaceDownProof } from './FaceDownProof';
import { ProofAlternatives } from './ProofAlternatives';

/** Limits battery use if the proof is never completed. */
const KEEP_AWAKE_TIMEOUT_MS = 10 * MS_PER_MINUTE;

interface ProofViewProps {
  windDown: WindDown;
  onComplete: () => void;
}

/** Shows the configured proof, or the alternative that the user chose for this run. */
export function ProofView({ windDown, onComplete }: ProofViewProps): ReactElement {
  const { keepAwake } = useServices();
  const [method, setMethod] = useState(windDown.proofMethod);
  const hasTimedOut = useHasElapsed(KEEP_AWAKE_TIMEOUT_MS);
  useEffect(() => (hasTimedOut ? undefined : keepAwake.acquireLock()), [hasTimedOut, keepAwake]);

  const otherMethods = listAlternativeProofs(method, windDown.codePayload);
  const proofProps = {
    alternatives: <ProofAlternatives methods={otherMethods} onSelect={setMethod} />,
    isFallback: method !== windDown.proofMethod,
    onComplete,
  };

  if (method === 'charger') return <ChargerProof {...proofProps} />;
  if (method === 'faceDown') return <FaceDownProof {...proofProps} />;
  return <CodeProof {...proofProps} codePayload={windDown.codePayload} />;
}
