import type { ReactElement } from 'react';

import { Icon } from '~/components/Icon';
import { ListGroup } from '~/components/ListGroup';
import { Screen } from '~/components/Screen';
import { SkyHeader } from '~/components/SkyHeader';
import { getHistoryDay } from '~/domain/history';
import {
  formatEscapeTitle,
  presentDayHeader,
  presentWakeEvent,
} from '~/features/history/dayDetailPresentation';
import { formatMinutes, presentNight } from '~/features/history/dayPresentation';
import { OutcomeMark } from '~/features/history/OutcomeMark';
import { RecordRow } from '~/features/history/RecordRow';
import { useHistoryRecords } from '~/features/history/useHistoryRecords';
import { useAppStore } from '~/hooks/useAppStore';
import type { RootScreenProps } from '~/navigation/routeTypes';

export function HistoryDayScreen({
  navigation,
  route,
}: RootScreenProps<'HistoryDay'>): ReactElement {
  const { is24HourClock } = useAppStore((state) => state.localeSettings);
  const day = getHistoryDay(useHistoryRecords(), route.params.date);
  const night = presentNight(day, is24HourClock);

  return (
    <Screen {...presentDayHeader(day.date)} onBack={navigation.goBack}>
      <ListGroup>
        <SkyHeader dayPhase="morning" title="Morning" />
        {day.wakeEvents.map((event) => {
          const { status, title, label } = presentWakeEvent(event, is24HourClock);
          return (
            <RecordRow
              key={event.id}
              symbol={<OutcomeMark dayPhase="morning" status={status} />}
              title={title}
              detail={label}
            />
          );
        })}
        {day.wakeEvents.length === 0 && (
          <RecordRow
            symbol={<OutcomeMark dayPhase="morning" status="none" />}
            title="No alarm"
            detail="Your streak stayed as it was"
          />
        )}
      </ListGroup>
      <ListGroup>
        <SkyHeader dayPhase="day" title="Day" />
        <RecordRow
          symbol={<Icon name="hourglass" color="accent" />}
          title="App time"
          detail={formatMinutes(day) ?? 'Nothing recorded'}
        />
        {day.escapeUses.map((escapeUse) => (
          <RecordRow
            key={escapeUse.id}
            symbol={<Icon name="lock-open" color="morning" />}
            title={formatEscapeTitle(escapeUse, is24HourClock)}
            detail={escapeUse.reason}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <SkyHeader dayPhase="night" title="Night" />
        <RecordRow
          symbol={<OutcomeMark dayPhase="night" status={night.status} />}
          title="Wind-down"
          detail={night.label}
        />
      </ListGroup>
    </Screen>
  );
}
