import type { ReactElement } from 'react';

import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { ListGroup } from '~/components/ListGroup';

import type { BlockerSectionProps } from '../blockerSectionProps';
import { CheckInMinutesRow } from '../earn/CheckInMinutesRow';
import { WindowCard } from '../hardBlock/WindowCard';

const EMPTY_STATE_BY_MODE = {
  earn: {
    dayPhase: 'day',
    title: 'Earn your scroll',
    message: 'The apps you choose stay shielded until you earn minutes with a quick mission.',
  },
  hard: {
    dayPhase: 'night',
    title: 'Keep some hours clear',
    message: 'The apps you choose stay shielded for the hours you set.',
  },
} as const;

export function NoAppsSection({ status, onChooseApps }: BlockerSectionProps): ReactElement {
  const { mode } = status.blockConfig;
  return (
    <>
      <EmptyState {...EMPTY_STATE_BY_MODE[mode]}>
        <Button label="Choose apps" icon="apps" onPress={onChooseApps} />
      </EmptyState>
      {mode === 'earn' ? (
        <ListGroup>
          <CheckInMinutesRow />
        </ListGroup>
      ) : (
        <WindowCard isLocked={false} />
      )}
    </>
  );
}
