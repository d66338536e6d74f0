import type { ReactNode } from 'react';

import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';
import { SCENARIO_GROUPS } from '../scenarios/scenarios';

/** Lists the first `groupCount` scenario groups, or all of them. */
export function ScenarioList({ groupCount }: { groupCount?: number }): ReactNode {
  return Object.entries(SCENARIO_GROUPS)
    .slice(0, groupCount)
    .map(([title, scenarios]) => (
      <PanelSection key={title} title={title}>
        {Object.keys(scenarios).map((name) => (
          <PanelButton
            key={name}
            label={name}
            onPress={() => window.location.assign(`?scenario=${name}`)}
          />
        ))}
      </PanelSection>
    ));
}
