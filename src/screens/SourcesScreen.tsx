import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { ListGroup } from '~/components/ListGroup';
import { Screen } from '~/components/Screen';
import { SkyHeader } from '~/components/SkyHeader';
import { SOURCE_DAY_PHASES } from '~/domain/source';
import { listSources } from '~/features/sources/sourceCatalog';
import { SOURCE_HEADERS } from '~/features/sources/sourcePresentation';
import { SourceRow } from '~/features/sources/SourceRow';
import type { RootScreenProps } from '~/navigation/routeTypes';

export function SourcesScreen({ navigation }: RootScreenProps<'Sources'>): ReactElement {
  return (
    <Screen title="Sources" subtitle="The research Daymark draws on" onBack={navigation.goBack}>
      <Banner
        tone="neutral"
        icon="information-circle"
        title="No study tested Daymark"
        message="Rep counts, timers, streak rules and moods are our own choices."
      />
      {SOURCE_DAY_PHASES.map((dayPhase) => (
        <ListGroup key={dayPhase}>
          <SkyHeader {...SOURCE_HEADERS[dayPhase]} />
          {listSources(dayPhase).map((source) => (
            <SourceRow
              key={source.id}
              source={source}
              onPress={() => navigation.navigate('SourceDetail', { sourceId: source.id })}
            />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
