import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { TextButton } from '~/components/TextButton';
import type { RootNavigation } from '~/navigation/routeTypes';

import type { BlockerSectionProps } from '../blockerSectionProps';
import { BlockStatusCard } from '../BlockStatusCard';
import {
  areSettingsLocked,
  formatStatusTime,
  getStatusEscapeUse,
} from '../blockStatusPresentation';
import { WindowCard } from './WindowCard';
import { ChooseAppsRow } from '../selection/ChooseAppsRow';

export function HardBlockSection({ status, onChooseApps }: BlockerSectionProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isLocked = areSettingsLocked(status);
  const escapeUse = getStatusEscapeUse(status);

  function showEscapeHatch(): void {
    navigation.navigate('EscapeHatch');
  }

  return (
    <>
      <BlockStatusCard status={status}>
        {isLocked && escapeUse === null && (
          <TextButton label="Use escape hatch" color="morning" onPress={showEscapeHatch} />
        )}
      </BlockStatusCard>
      <WindowCard isLocked={isLocked} />
      {!isLocked && (
        <ListGroup>
          <ChooseAppsRow onPress={onChooseApps} />
        </ListGroup>
      )}
      {isLocked && escapeUse !== null && (
        <ListGroup>
          <ListRow
            icon="key"
            iconColor="morning"
            title="Escape hatch"
            value={`Used at ${formatStatusTime(new Date(escapeUse.at), status)}`}
            onPress={showEscapeHatch}
          />
        </ListGroup>
      )}
    </>
  );
}
