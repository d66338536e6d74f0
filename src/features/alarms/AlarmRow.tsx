import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Badge } from '~/components/Badge';
import { Card } from '~/components/Card';
import { ClockTime } from '~/components/ClockTime';
import { Icon } from '~/components/Icon';
import { MissionGlyph } from '~/components/MissionGlyph';
import { PressableScale } from '~/components/PressableScale';
import { SwipeToDelete } from '~/components/SwipeToDelete';
import { TextButton } from '~/components/TextButton';
import { Toggle } from '~/components/Toggle';
import type { Alarm } from '~/domain/alarm';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { tones } from '~/theme/colors';
import { spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { deleteAlarm, setAlarmEnabled } from './alarmActions';
import { getRefusalIssue } from './alarmIssues';
import { presentAlarmRow } from './alarmPresentation';
import { confirmAlarmDeletion } from './confirmAlarmDeletion';
import { resolveAlarmIssue } from './resolveAlarmIssue';

const ROW_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface AlarmRowProps {
  alarm: Alarm;
  onEdit: () => void;
}

export function AlarmRow({ alarm, onEdit }: AlarmRowProps): ReactElement {
  const styles = useStyles();
  const context = useAppContext();
  const localeSettings = useAppStore((state) => state.localeSettings);
  const isLargeText = useIsLargeText();
  const row = presentAlarmRow(alarm, localeSettings);
  const issue = alarm.refusalReason === null ? null : getRefusalIssue(alarm.refusalReason, 1);
  const canRing = alarm.enabled && issue === null;
  const tone = canRing ? 'morning' : 'neutral';

  async function requestDeletion(): Promise<void> {
    if (await confirmAlarmDeletion(context, alarm)) await deleteAlarm(context, alarm.id);
  }

  return (
    <SwipeToDelete label={`Delete ${row.time} ${row.label}`} onDelete={requestDeletion}>
      {(isSwiped) => (
        <Card style={styles.card}>
          <PressableScale
            aria-label={`${row.label}, ${row.time}, ${row.weekdays}, ${row.mission}`}
            accessibilityHint="Edits the alarm"
            accessibilityActions={ROW_ACTIONS}
            onAccessibilityAction={requestDeletion}
            disabled={isSwiped}
            onPress={onEdit}
            style={styles.content}
          >
            <View style={styles.heading}>
              <AppText variant="secondary" color="textMuted">
                {row.label}
              </AppText>
              <ClockTime
                parts={row.timeParts}
                variant="displaySmall"
                color={canRing ? 'text' : 'textMuted'}
              />
            </View>
            <View style={styles.details}>
              <Badge
                label={row.mission}
                tone={tone}
                glyph={
                  <MissionGlyph
                    missionType={alarm.missionType}
                    size={16}
                    color={tones[tone].text}
                  />
                }
              />
              <AppText variant="secondary" color="textMuted">
                {row.weekdays}
              </AppText>
            </View>
          </PressableScale>
          <View style={styles.toggle}>
            <Toggle
              label={`${row.time} ${row.label}`}
              isOn={alarm.enabled}
              onChange={(isOn) => setAlarmEnabled(context, alarm.id, isOn)}
            />
          </View>
          {issue !== null && (
            <View style={[styles.refusal, isLargeText && styles.stackedRefusal]}>
              <Icon name="warning" size={16} color="morning" />
              <AppText
                variant="footnote"
                style={[styles.refusalText, isLargeText && styles.fullWidthText]}
              >
                {row.refusal}
              </AppText>
              <TextButton
                label={issue.actionLabel}
                variant="footnoteStrong"
                color="morning"
                onPress={() => resolveAlarmIssue(context, issue)}
              />
            </View>
          )}
        </Card>
      )}
    </SwipeToDelete>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  content: { gap: spacing.xs, padding: spacing.md },
  heading: { paddingRight: 64 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  toggle: { position: 'absolute', top: spacing.xxl, right: spacing.md },
  refusal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.morningMuted,
  },
  stackedRefusal: { flexWrap: 'wrap', rowGap: 0 },
  fullWidthText: { minWidth: '85%' },
  refusalText: { flex: 1, paddingVertical: spacing.xs },
}));
