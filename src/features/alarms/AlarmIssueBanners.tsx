import type { ReactNode } from 'react';

import { Banner } from '~/components/Banner';
import type { Alarm } from '~/domain/alarm';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';

import { listAlarmIssues } from './alarmIssues';
import { resolveAlarmIssue } from './resolveAlarmIssue';

/** One banner, with its recovery action, per AlarmIssue of `alarms`. */
export function AlarmIssueBanners({ alarms }: { alarms: readonly Alarm[] }): ReactNode {
  const context = useAppContext();
  const permissions = useAppStore((state) => state.permissions);
  return listAlarmIssues(alarms, permissions).map((issue) => (
    <Banner
      key={issue.message}
      title={issue.title}
      message={issue.message}
      action={{ label: issue.actionLabel, onPress: () => resolveAlarmIssue(context, issue) }}
    />
  ));
}
