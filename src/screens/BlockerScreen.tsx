import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { Screen } from '~/components/Screen';
import { SegmentedControl } from '~/components/SegmentedControl';
import type { BlockMode } from '~/domain/blockConfig';
import { saveBlockConfig } from '~/features/blocker/blockerActions';
import { areSettingsLocked } from '~/features/blocker/blockStatusPresentation';
import { EarnSection } from '~/features/blocker/EarnSection';
import { EnforcementBanner } from '~/features/blocker/EnforcementBanner';
import { HardBlockSection } from '~/features/blocker/HardBlockSection';
import { NoAppsSection } from '~/features/blocker/NoAppsSection';
import { formatSelection } from '~/features/blocker/settingsPresentation';
import { useAppPicker } from '~/features/blocker/useAppPicker';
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
  const picker = useAppPicker();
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
      <Screen key={picker.error} title="Blocker" subtitle={formatSelection(status.blockConfig)}>
        {picker.error !== null && (
          <Banner
            tone="error"
            title="Choice not saved"
            message={picker.error}
            action={{ label: 'Dismiss', onPress: picker.dismissError }}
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
        <Section status={status} onChooseApps={picker.openPicker} />
      </Screen>
      {picker.isOpen && (
        <ActivityPicker selectionToken={selectionToken} onClose={picker.submitSelection} />
      )}
    </>
  );
}
