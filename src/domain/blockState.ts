import type { BlockConfig } from './blockConfig';
import { type BlockWindow, findNextWindow } from './blockWindow';
import { type EscapeUse, findEscapeUse, getEscapeEnd } from './escapeUse';

export interface BlockRecords {
  blockConfig: BlockConfig;
  balanceSeconds: number;
  escapeUses: readonly EscapeUse[];
}

export type WindowState =
  | { kind: 'windowUpcoming'; window: BlockWindow }
  | { kind: 'windowActive'; window: BlockWindow; escapeUse: EscapeUse | null }
  | { kind: 'escaped'; window: BlockWindow; escapeUse: EscapeUse; escapeEnd: Date };

export type BlockState =
  { kind: 'off' } | { kind: 'earnOpen' } | { kind: 'earnShielded' } | WindowState;

/** Returns the state that the rules require at `now`, whether or not the system enforces it. */
export function getBlockState(
  { blockConfig, balanceSeconds, escapeUses }: BlockRecords,
  now: Date,
): BlockState {
  if (blockConfig.selectionToken === null) return { kind: 'off' };
  if (blockConfig.mode === 'earn') {
    return { kind: balanceSeconds > 0 ? 'earnOpen' : 'earnShielded' };
  }

  const window = findNextWindow(blockConfig, now);
  if (window === null) return { kind: 'off' };
  if (now < window.start) return { kind: 'windowUpcoming', window };

  const escapeUse = findEscapeUse(escapeUses, window);
  if (escapeUse?.timerStart !== undefined && new Date(escapeUse.at) <= now) {
    const escapeEnd = getEscapeEnd(escapeUse, window);
    if (now < escapeEnd) return { kind: 'escaped', window, escapeUse, escapeEnd };
  }
  return { kind: 'windowActive', window, escapeUse };
}

/** Returns the time at which `state` ends by itself, or null if only a record can end it. */
export function getBlockStateEnd(state: BlockState): Date | null {
  switch (state.kind) {
    case 'windowUpcoming':
      return state.window.start;
    case 'windowActive':
      return state.window.end;
    case 'escaped':
      return state.escapeEnd;
    default:
      return null;
  }
}
