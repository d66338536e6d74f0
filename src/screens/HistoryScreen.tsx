import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { ScreenFrame } from '~/components/ScreenFrame';
import { ScreenHeader } from '~/components/ScreenHeader';
import { listHistoryDays } from '~/domain/history';
import { toLocalDate } from '~/domain/time';
import { MoodBadge } from '~/features/companion/MoodBadge';
import { HistoryDayRow } from '~/features/history/HistoryDayRow';
import { useHistoryRecords } from '~/features/history/useHistoryRecords';
import { useWeekSummary } from '~/features/history/useWeekSummary';
import { presentWeek } from '~/features/history/weekPresentation';
import { WeekSummaryCard } from '~/features/history/WeekSummaryCard';
import { useAppStore } from '~/hooks/useAppStore';
import { useNow } from '~/hooks/useNow';
import type { TabScreenProps } from '~/navigation/routeTypes';
import { columnStyle, spacing } from '~/theme/tokens';

export function HistoryScreen({ navigation }: TabScreenProps<'History'>): ReactElement {
  const { is24HourClock } = useAppStore((state) => state.localeSettings);
  const hasAlarms = useAppStore((state) => state.alarms.length > 0);
  const today = toLocalDate(useNow());
  const summary = useWeekSummary(today);
  const records = useHistoryRecords();
  const days = useMemo(() => listHistoryDays(records), [records]);

  if (days.length === 0) {
    return (
      <Screen title="History">
        <EmptyState
          dayPhase="day"
          title="No history yet"
          message="Your wake-ups, earned minutes and nights will show here, day by day."
        >
          {hasAlarms ? (
            <Button label="See your alarms" onPress={() => navigation.navigate('Alarms')} />
          ) : (
            <Button
              label="Add alarm"
              icon="add"
              onPress={() => navigation.navigate('AlarmEditor', { alarmId: null })}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <ScreenFrame>
      <FlatList
        data={days}
        keyExtractor={(day) => day.date}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenHeader
              title="History"
              subtitle="Last 7 days"
              action={<MoodBadge mood={summary.mood} />}
            />
            <WeekSummaryCard {...presentWeek(summary, today, is24HourClock)} />
          </View>
        }
        renderItem={({ item, index }) => (
          <HistoryDayRow
            day={item}
            today={today}
            is24HourClock={is24HourClock}
            isFirst={index === 0}
            isLast={index === days.length - 1}
          />
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...columnStyle, paddingBottom: spacing.xl },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
