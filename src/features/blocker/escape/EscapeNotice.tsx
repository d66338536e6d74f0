import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { Button } from '~/components/Button';
import { ClosableScreen } from '~/components/ClosableScreen';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { useAnnouncement } from '~/hooks/useAnnouncement';

import { BlockStatusCard } from '../BlockStatusCard';
import {
  type BlockStatus,
  formatStatusTime,
  getStatusEscapeUse,
  presentStatusBadge,
} from '../blockStatusPresentation';

interface EscapeNoticeProps {
  title: string;
  message: string;
  status: BlockStatus;
  onClose: () => void;
}

/** Replaces the form while the escape hatch is open, used or not needed. */
export function EscapeNotice({ title, message, status, onClose }: EscapeNoticeProps): ReactElement {
  const escapeUse = getStatusEscapeUse(status);
  useAnnouncement(title);
  return (
    <ClosableScreen
      title="Escape hatch"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Banner icon="key" tone={presentStatusBadge(status).tone} title={title} message={message} />
      <BlockStatusCard status={status} />
      {escapeUse !== null && (
        <ListGroup>
          <ListRow
            title={escapeUse.reason}
            subtitle={`Your reason, at ${formatStatusTime(new Date(escapeUse.at), status)}`}
          />
        </ListGroup>
      )}
    </ClosableScreen>
  );
}
