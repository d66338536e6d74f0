import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { ChoiceTile } from '~/components/ChoiceTile';
import { EqualColumns } from '~/components/EqualColumns';
import { Icon } from '~/components/Icon';
import { PROOF_METHODS, type ProofMethod } from '~/domain/windDown';
import { spacing } from '~/theme/tokens';

import { PROOF_PRESENTATIONS } from '../proof/proofPresentation';

interface ProofPickerProps {
  proofMethod: ProofMethod;
  onChange: (proofMethod: ProofMethod) => void;
}

export function ProofPicker({ proofMethod, onChange }: ProofPickerProps): ReactElement {
  return (
    <>
      <View role="radiogroup" aria-label="Proof">
        <EqualColumns gap={spacing.xs}>
          {PROOF_METHODS.map((method) => (
            <ChoiceTile
              key={method}
              label={PROOF_PRESENTATIONS[method].name}
              renderGlyph={(color) => (
                <Icon name={PROOF_PRESENTATIONS[method].icon} size={28} color={color} />
              )}
              isSelected={method === proofMethod}
              onSelect={() => onChange(method)}
            />
          ))}
        </EqualColumns>
      </View>
      <AppText variant="footnote" color="textMuted" isCentered>
        {PROOF_PRESENTATIONS[proofMethod].description}
      </AppText>
    </>
  );
}
