import { type ReactElement, useState } from 'react';
import { type Exercise, EXERCISES } from '~/domain/mission';
import type { RepSource } from '~/domain/reps/repDetector';
import { MISSION_NAMES } from '~/features/mission/missionPresentation';
import type { CameraSubject } from '~test/fakes/fakeScene';

import { PanelButton } from './PanelButton';
import { PanelChoice } from './PanelChoice';
import { PanelSection } from './PanelSection';
import { usePolledDevice } from '../device/device';

const SUBJECTS: Record<string, CameraSubject> = {
  Person: 'person',
  Nobody: 'nobody',
  Glass: 'glass',
  'Empty table': 'emptyTable',
};
const PLACEMENTS: Record<string, RepSource> = { 'Propped up': 'stationary', 'In hand': 'handheld' };
const REP_COUNTS = { '1 rep': 1, '5 reps': 5, '15 reps': 15, '50 reps': 50 };

export function MissionControls(): ReactElement {
  const { scene } = usePolledDevice();
  const [repCount, setRepCount] = useState(15);

  function startSet(exercise: Exercise): void {
    // A handheld phone counts reps with nobody in view, which exercises the 80% rule.
    if (scene.getPhonePlacement() === 'stationary') scene.setSubject('person');
    scene.startSet(exercise, repCount);
  }

  return (
    <>
      <PanelSection title="Exercise">
        {EXERCISES.map((exercise) => (
          <PanelButton
            key={exercise}
            label={`Do ${MISSION_NAMES[exercise].toLowerCase()}`}
            onPress={() => startSet(exercise)}
          />
        ))}
      </PanelSection>
      <PanelChoice
        title="Set length"
        options={REP_COUNTS}
        value={repCount}
        onChange={setRepCount}
      />
      <PanelChoice
        title="In view"
        options={SUBJECTS}
        value={scene.getSubject()}
        onChange={scene.setSubject}
      />
      <PanelChoice
        title="Phone position"
        options={PLACEMENTS}
        value={scene.getPhonePlacement()}
        onChange={scene.setPhonePlacement}
      />
    </>
  );
}
