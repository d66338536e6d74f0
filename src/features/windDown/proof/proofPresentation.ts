import type { IconName } from '~/components/Icon';
import { FACE_DOWN_SECONDS } from '~/domain/faceDownDetector';
import type { ProofMethod } from '~/domain/windDown';

interface ProofPresentation {
  icon: IconName;
  name: string;
  instruction: string;
  description: string;
}

export const PROOF_PRESENTATIONS: Record<ProofMethod, ProofPresentation> = {
  charger: {
    icon: 'flash',
    name: 'Charger',
    instruction: 'Plug in your phone',
    description: 'The night counts once your phone is charging.',
  },
  faceDown: {
    icon: 'phone-portrait-outline',
    name: 'Face down',
    instruction: 'Lay your phone face down',
    description: `The night counts after ${FACE_DOWN_SECONDS} seconds face down.`,
  },
  code: {
    icon: 'qr-code',
    name: 'Code',
    instruction: 'Scan your code',
    description: 'The night counts once you scan a code in the room where your phone sleeps.',
  },
};
