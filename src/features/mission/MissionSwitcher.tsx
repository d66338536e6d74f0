import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Card } from '~/components/Card';
import { FullScreenLayout } from '~/components/FullScreenLayout';
import { Icon } from '~/components/Icon';
import { MissionGlyph } from '~/components/MissionGlyph';
import { type Mission, MISSION_TYPES, type MissionType } from '~/domain/mission';
import { spacing } from '~/theme/tokens';

import { formatMission } from './missionPresentation';

interface MissionSwitcherProps {
  currentMission: Mission;
  onSelect: (missionType: MissionType) => void;
  onCancel: () => void;
}

/** Covers the current mission, which keeps its progress until another one is selected. */
export function MissionSwitcher({
  currentMission,
  onSelect,
  onCancel,
}: MissionSwitcherProps): ReactElement {
  const options = MISSION_TYPES.filter((missionType) => missionType !== currentMission.missionType);
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <FullScreenLayout>
        <View style={styles.content}>
          <AppText variant="title" role="heading">
            Choose a mission
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            It starts from zero. Finish it in full.
          </AppText>
          {options.map((missionType) => {
            const label = formatMission({ ...currentMission, missionType });
            return (
              <Card
                key={missionType}
                accessibilityLabel={label}
                onPress={() => onSelect(missionType)}
                style={styles.option}
              >
                <MissionGlyph missionType={missionType} size={48} color="morning" />
                <AppText variant="cardTitle" style={styles.optionLabel}>
                  {label}
                </AppText>
                <Icon name="chevron-forward" color="textMuted" />
              </Card>
            );
          })}
        </View>
        <Button label="Keep this mission" variant="secondaryOnSky" onPress={onCancel} />
      </FullScreenLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  message: { marginBottom: spacing.sm },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  optionLabel: { flex: 1 },
});
