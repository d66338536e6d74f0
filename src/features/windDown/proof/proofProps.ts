import type { ReactNode } from 'react';

export interface ProofProps {
  /** The buttons that switch to another proof. Each proof decides when to show them. */
  alternatives: ReactNode;
  /** True if this is not the configured proof. The alternatives then always show. */
  isFallback: boolean;
  onComplete: () => void;
}
