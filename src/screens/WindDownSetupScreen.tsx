import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldError } from '~/components/FieldError';
import { FormSheet } from '~/components/FormSheet';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionLabel } from '~/components/SectionLabel';
import { TimePickerCard } from '~/components/TimePickerCard';
import { Toggle } from '~/components/Toggle';
import { ResearchNote } from '~/features/windDown/ResearchNote';
import { CodeRegistration } from '~/features/windDown/setup/CodeRegistration';
import { ProofPicker } from '~/features/windDown/setup/ProofPicker';
import { StepListEditor } from '~/features/windDown/setup/StepListEditor';
import { useWindDownEditor } from '~/features/windDown/setup/useWindDownEditor';
import type { RootScreenProps } from '~/navigation/routeTypes';
import { spacing } from '~/theme/tokens';

const CODE_ROWS = {
  missing: {
    icon: 'scan',
    title: 'Register a code',
    subtitle: 'Any barcode or QR code that stays there',
  },
  registered: {
    icon: 'checkmark-circle',
    title: 'Code registered',
    subtitle: 'Tap to scan a different one',
  },
} as const;

export function WindDownSetupScreen({
  navigation,
}: RootScreenProps<'WindDownSetup'>): ReactElement {
  const editor = useWindDownEditor();
  const { draft, updateDraft } = editor;
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  function registerCode(codePayload: string): void {
    updateDraft({ codePayload });
    setIsScannerOpen(false);
  }

  return (
    <>
      <View aria-hidden={isScannerOpen} style={styles.form}>
        <FormSheet
          title={editor.isNew ? 'New wind-down' : 'Edit wind-down'}
          saveError={editor.saveError}
          onCancel={navigation.goBack}
          onSave={editor.submitDraft}
        >
          {!editor.isNew && (
            <ListGroup>
              <ListRow
                title="Wind down every night"
                accessory={
                  <Toggle
                    label="Wind down every night"
                    isOn={draft.enabled}
                    onChange={(enabled) => updateDraft({ enabled })}
                  />
                }
              />
            </ListGroup>
          )}
          <TimePickerCard
            label="Start time"
            time={draft.startTime}
            caption="When your wind-down starts"
            onChange={(startTime) => updateDraft({ startTime })}
          />
          <SectionLabel>Steps</SectionLabel>
          <StepListEditor
            steps={draft.steps}
            hasSubmitted={editor.hasSubmitted}
            onChange={(steps) => updateDraft({ steps })}
          />
          <ResearchNote sourceId="scullin-2018" />
          <SectionLabel>Proof that your phone is away</SectionLabel>
          <ProofPicker
            proofMethod={draft.proofMethod}
            onChange={(proofMethod) => updateDraft({ proofMethod })}
          />
          <View style={styles.codeSection}>
            {draft.proofMethod === 'code' && (
              <ListGroup>
                <ListRow
                  {...(draft.codePayload ? CODE_ROWS.registered : CODE_ROWS.missing)}
                  onPress={openScanner}
                />
              </ListGroup>
            )}
            <FieldError message={editor.codeError} />
          </View>
        </FormSheet>
      </View>
      {isScannerOpen && (
        <CodeRegistration onRegister={registerCode} onCancel={() => setIsScannerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  // Reserves the row's height, so that it appears on screen when the form is scrolled to its end.
  codeSection: { minHeight: 64, gap: spacing.sm },
});
