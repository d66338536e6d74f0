import { type ReactElement, useState } from 'react';

import { Button } from '~/components/Button';
import { SymbolArtwork } from '~/components/SymbolArtwork';
import { NightLayout } from '~/features/windDown/NightLayout';
import { NightPrompt } from '~/features/windDown/NightPrompt';
import { ProofView } from '~/features/windDown/proof/ProofView';
import { GoodNightView } from '~/features/windDown/run/GoodNightView';
import { completeRun, discardRun, type RunResult } from '~/features/windDown/run/runActions';
import { RunProgress } from '~/features/windDown/run/RunProgress';
import { StepTimer } from '~/features/windDown/run/StepTimer';
import { useStepChime } from '~/features/windDown/run/useStepChime';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import type { RootScreenProps } from '~/navigation/routeTypes';

export function WindDownRunScreen({ navigation }: RootScreenProps<'WindDownRun'>): ReactElement {
  const context = useAppContext();
  const windDown = useAppStore((state) => state.windDown);
  const run = useAppStore((state) => state.windDownRun);
  const [result, setResult] = useState<RunResult | null>(null);
  useStepChime();

  function handleComplete(): void {
    const runResult = completeRun(context);
    if (runResult !== null) setResult(runResult);
  }

  /** Discards a practice run. A run with a `nightDate` continues, and the tab can reopen it. */
  function closeRun(): void {
    if (run?.nightDate === null) discardRun(context);
    navigation.goBack();
  }

  if (result !== null) return <GoodNightView {...result} />;
  if (run === null || windDown === null) {
    return (
      <NightLayout onClose={closeRun}>
        <NightPrompt
          artwork={<SymbolArtwork icon="cloudy-night-outline" tone="night" />}
          title="This wind-down has ended"
          message="It didn’t count, because Daymark has to be open at the end to see your phone put away."
        >
          <Button label="Done" variant="secondaryOnSky" onPress={closeRun} />
        </NightPrompt>
      </NightLayout>
    );
  }

  const step = run.steps[run.stepIndex];
  return (
    <NightLayout header={<RunProgress run={run} />} onClose={closeRun}>
      {step === undefined ? (
        <ProofView windDown={windDown} onComplete={handleComplete} />
      ) : (
        <StepTimer key={run.stepIndex} run={run} step={step} proofMethod={windDown.proofMethod} />
      )}
    </NightLayout>
  );
}
