import { useShallow } from 'zustand/react/shallow';

import type { HistoryRecords } from '~/domain/history';
import { useAppStore } from '~/hooks/useAppStore';

/** The result keeps its identity until one of its collections changes. */
export function useHistoryRecords(): HistoryRecords {
  return useAppStore(
    useShallow(({ wakeEvents, nightEvents, earnLedger, escapeUses }) => ({
      wakeEvents,
      nightEvents,
      earnLedger,
      escapeUses,
    })),
  );
}
