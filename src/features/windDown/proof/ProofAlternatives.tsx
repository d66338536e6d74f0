import type { ReactElement } from 'react';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { EqualColumns } from '~/components/EqualColumns';
import type { ProofMethod } from '~/domain/windDown';

import { PROOF_PRESENTATIONS } from './proofPresentation';

interface ProofAlternativesProps {
  methods: readonly ProofMethod[];
  onSelect: (method: ProofMethod) => void;
}

export function ProofAlternatives({ methods, onSelect }: ProofAlternativesProps): ReactElement {
  return (
    <>
      <AppText variant="footnote" color="onSkyMuted" isCentered>
        Finish another way
      </AppText>
      <EqualColumns>
        {methods.map((method) => (
          <Button
            key={method}
            label={PROOF_PRESENTATIONS[method].name}
            variant="secondaryOnSky"
            onPress={() => onSelect(method)}
          />
        ))}
      </EqualColumns>
    </>
  );
}
