import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { Screen } from '~/components/Screen';
import { SegmentedControl } from '~/components/SegmentedControl';
import type { BlockMode } from '~/domain/blockConfig';
import { saveBlockConfig } from '~/features/blocker/blockerActions';
import { areSettingsLocked } from '~/features/blocker/blockStatusPresentation';
import { EarnSection } from '~/features/blocker/earn/EarnSection';
import { EnforcementBanner } from '~/features/blocker/enforcement/EnforcementBanner';
import { HardBlockSection } from '~/features/blocker/hardBlock/HardBlockSection';
import { NoAppsSection } from '~/features/blocker/selection/NoAppsSection';
import { formatSelection } from '~/features/blocker/selection/selectionPresentation';
import { useAppPicker } from '~/features/blocker/selection/useAppPicker';
import { useBlockStatus } from '~/features/blocker/useBlockStatus';
import { UnsavedChangesBanner } from '~/features/failures/UnsavedChangesBanner';
import { useAppContext } from '~/hooks/useAppContext';
import { useDeviceViews } from '~/hooks/useDeviceViews';
import type { TabScreenProps } from '~/navigation/routeTypes';

const MODE_OPTIONS = [
  { value: 'earn', label: 'Earn' },
  { value: 'hard', label: 'Hard Block' },
] as const;

const SECTION_BY_MODE = { earn: EarnSection, hard: HardBlockSection };

export function BlockerScreen({ navigation }: TabScreenProps<'Blocker'>): ReactElement {
  const context = useAppContext();
  const { ActivityPicker } = useDeviceViews();
  const appPicker = useAppPicker();
  const status = useBlockStatus();
  const { mode, selectionToken } = status.blockConfig;
  const Section = status.state.kind === 'off' ? NoAppsSection : SECTION_BY_MODE[mode];

  function selectMode(nextMode: BlockMode): void {
    // A window locks its own hours once it starts, so the user reviews them first.
    if (nextMode === 'hard' && selectionToken !== null) {
      navigation.navigate('BlockWindowEditor');
    } else {
      saveBlockConfig(context, { mode: nextMode });
    }
  }

  return (
    <>
      {/* The key resets the scroll position, so that a new error is in view. */}
      <Screen key={appPicker.error} title="Blocker" subtitle={formatSelection(status.blockConfig)}>
        {appPicker.error !== null && (
          <Banner
            tone="error"
            title="Choice not saved"
            message={appPicker.error}
            action={{ label: 'Dismiss', onPress: appPicker.dismissError }}
          />
        )}
        <UnsavedChangesBanner />
        <EnforcementBanner />
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          isDisabled={areSettingsLocked(status)}
          onChange={selectMode}
        />
        <Section status={status} onChooseApps={appPicker.openPicker} />
      </Screen>
      {appPicker.isOpen && (
        <ActivityPicker selectionToken={selectionToken} onClose={appPicker.submitSelection} />
      )}
    </>
  );
}
