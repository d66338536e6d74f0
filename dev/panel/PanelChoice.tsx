import type { ReactElement } from 'react';

import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

interface PanelChoiceProps<Value> {
  title: string;
  /** Values by button label. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelChoice<Value>({
  title,
  options,
  value,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  return (
    <PanelSection title={title}>
      {Object.entries(options).map(([label, option]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </PanelSection>
  );
}
