import type { ReactElement } from 'react';

import { ChoiceTile } from '~/components/ChoiceTile';
import { EqualColumns } from '~/components/EqualColumns';
import { MissionGlyph } from '~/components/MissionGlyph';
import { MISSION_TYPES, type MissionType } from '~/domain/mission';
import { spacing } from '~/theme/tokens';

import { MISSION_NAMES } from './missionPresentation';

interface MissionPickerProps {
  missionType: MissionType;
  onChange: (missionType: MissionType) => void;
}

export function MissionPicker({ missionType, onChange }: MissionPickerProps): ReactElement {
  return (
    <EqualColumns gap={spacing.xs}>
      {MISSION_TYPES.map((option) => (
        <ChoiceTile
          key={option}
          label={MISSION_NAMES[option]}
          renderGlyph={(color) => <MissionGlyph missionType={option} size={40} color={color} />}
          isSelected={option === missionType}
          onSelect={() => onChange(option)}
        />
      ))}
    </EqualColumns>
  );
}
