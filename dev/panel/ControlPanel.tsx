import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { IconButton } from '~/components/IconButton';
import type { ColorScheme } from '~/theme/colors';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { AlarmControls } from './AlarmControls';
import { BlockerControls } from './BlockerControls';
import { ClockControls } from './ClockControls';
import { MissionControls } from './MissionControls';
import { PhoneControls } from './PhoneControls';
import { ScenarioList } from './ScenarioList';
import { WindDownControls } from './WindDownControls';

const TABS = ['Alarm', 'Blocker', 'Night', 'Phone', 'Scenarios'] as const;

interface ControlPanelProps {
  onChangeColorScheme: (colorScheme: ColorScheme) => void;
  onClose?: () => void;
}

export function ControlPanel({ onChangeColorScheme, onClose }: ControlPanelProps): ReactElement {
  const styles = useStyles();
  const [activeTab, setActiveTab] = useState<(typeof TABS)[number]>('Alarm');
  return (
    <View testID="panel" style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="cardTitle">Simulator</AppText>
          <AppText variant="footnote" color="textMuted">
            Plays the phone and its owner. Not part of the app.
          </AppText>
        </View>
        {onClose && <IconButton icon="close" label="Close controls" onPress={onClose} />}
      </View>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Pressable
            key={tab}
            role="tab"
            aria-selected={tab === activeTab}
            onPress={() => setActiveTab(tab)}
            style={[styles.tab, tab === activeTab && styles.activeTab]}
          >
            <AppText variant="secondaryStrong" color={tab === activeTab ? 'accent' : 'textMuted'}>
              {tab}
            </AppText>
          </Pressable>
        ))}
      </View>
      <ScrollView key={activeTab} contentContainerStyle={styles.content}>
        {activeTab === 'Alarm' && <AlarmControls />}
        {activeTab === 'Blocker' && <BlockerControls />}
        {(activeTab === 'Alarm' || activeTab === 'Blocker') && <MissionControls />}
        {activeTab === 'Night' && <WindDownControls />}
        {activeTab === 'Phone' && <PhoneControls onChangeColorScheme={onChangeColorScheme} />}
        {activeTab === 'Scenarios' ? <ScenarioList /> : <ClockControls />}
        {activeTab === 'Alarm' && <ScenarioList groupCount={1} />}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  titles: { flex: 1, gap: 2 },
  tabs: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: { paddingVertical: spacing.sm, borderBottomWidth: 2, borderBottomColor: 'transparent' },
  activeTab: { borderBottomColor: colors.accent },
  content: { gap: spacing.lg, padding: spacing.lg },
}));
