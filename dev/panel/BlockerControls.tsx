import type { ReactElement } from 'react';
import { Banner } from '~/components/Banner';
import { MS_PER_MINUTE } from '~/domain/time';

import { FakeAppButton } from './FakeAppButton';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';
import { usePolledDevice } from '../device/device';
import { applyInBackground } from '../device/deviceActions';
import { parseSelectionToken, SAMPLE_APPS } from '../sampleData/sampleApps';

export function BlockerControls(): ReactElement {
  const device = usePolledDevice();
  const { blockEnforcer, clock } = device.services;
  const selectedNames = parseSelectionToken(blockEnforcer.selectionToken);
  const isShieldActive = blockEnforcer.isShieldActive();
  const shieldContent = blockEnforcer.getShieldContent();
  const selectedAppState = isShieldActive ? 'Shielded' : 'Open';

  function simulateAppUsage(isSelected: boolean): void {
    applyInBackground(device, () =>
      isSelected ? blockEnforcer.simulateUsageMinute() : clock.advanceBy(MS_PER_MINUTE),
    );
  }

  function toggleFailure(): void {
    applyInBackground(device, (services) => {
      services.blockEnforcer.isFailing = !services.blockEnforcer.isFailing;
    });
  }

  return (
    <>
      <PanelSection title="Other apps" status="Tap one to use it for a minute">
        {SAMPLE_APPS.map(({ name, icon, category }) => {
          const isSelected = selectedNames.some(
            (selected) => selected === name || selected === category,
          );
          return (
            <FakeAppButton
              key={name}
              name={name}
              icon={icon}
              state={isSelected ? selectedAppState : 'Free'}
              onPress={() => simulateAppUsage(isSelected)}
            />
          );
        })}
      </PanelSection>
      {isShieldActive && shieldContent !== null && (
        <Banner
          tone="night"
          icon="shield"
          title={shieldContent.title}
          message={shieldContent.message}
        />
      )}
      <PanelSection title="Screen Time faults">
        <PanelButton
          label="Calls fail"
          isSelected={blockEnforcer.isFailing}
          onPress={toggleFailure}
        />
        <PanelButton label="Report usage early" onPress={blockEnforcer.fireThresholdsEarly} />
      </PanelSection>
    </>
  );
}
