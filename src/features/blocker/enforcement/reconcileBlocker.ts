import { shallow } from 'zustand/vanilla/shallow';

import { type BlockPlan, getBlockPlan } from '~/domain/blockPlan';
import { getBlockState } from '~/domain/blockState';
import { isEscapeTimerExpired } from '~/domain/escapeUse';
import { readCheckpoint } from '~/features/reconcile/readCheckpoint';
import type { AppContext } from '~/state/appContext';

import { selectBlockRecords } from '../blockerSelectors';
import { startMissingMonitors, stopUnexpectedMonitors } from './reconcileMonitors';
import {
  compactStoredLedger,
  debitUsage,
  endObsoleteSession,
  renewSession,
} from './reconcileUsage';
import { presentShield } from './shieldPresentation';

function readPlan({ services, store }: AppContext): BlockPlan {
  const state = store.getState();
  return getBlockPlan(selectBlockRecords(state), state.usageSession, services.clock.getNow());
}

/** Returns true if the shield may be lifted only after a monitor that restores it has started. */
function isAccessLimited({ services, store }: AppContext): boolean {
  const { kind } = getBlockState(selectBlockRecords(store.getState()), services.clock.getNow());
  return kind === 'earnOpen' || kind === 'escaped';
}

function endExpiredEscapes({ services, store }: AppContext): void {
  const { escapeUses } = store.getState();
  const checkpoint = readCheckpoint(services.clock);
  if (!escapeUses.some((escapeUse) => isEscapeTimerExpired(escapeUse, checkpoint))) return;
  store.setState({
    escapeUses: escapeUses.map((escapeUse) =>
      isEscapeTimerExpired(escapeUse, checkpoint)
        ? { ...escapeUse, timerStart: undefined }
        : escapeUse,
    ),
  });
}

async function reconcileSelection({ services, store }: AppContext): Promise<void> {
  const { blockEnforcer } = services;
  const { blockConfig } = store.getState();
  if (blockConfig.selectionToken === null) return;

  const content = presentShield(blockConfig, services.locale.getSettings().is24HourClock);
  if (!shallow(content, blockEnforcer.getShieldContent())) {
    await blockEnforcer.setShieldContent(content);
  }
  if (blockConfig.selectionToken !== blockEnforcer.getSelectionToken()) {
    // A running monitor keeps counting the apps that it started with.
    await stopUnexpectedMonitors(blockEnforcer, []);
    await blockEnforcer.applySelection(blockConfig.selectionToken);
  }
}

async function reconcileShield(context: AppContext): Promise<void> {
  const { blockEnforcer } = context.services;
  const { isShielded } = readPlan(context);
  if (isShielded === blockEnforcer.isShieldActive()) return;
  await (isShielded ? blockEnforcer.shield() : blockEnforcer.unshield());
}

/**
 * Debits reported usage, then repairs the differences between the records and Screen Time. The
 * shield is applied before any monitor starts. For earned minutes or an escape it is lifted only
 * after every monitor runs. Starting a monitor can be slow, so each step reads the plan again.
 */
export async function reconcileBlocker(context: AppContext): Promise<void> {
  const { blockEnforcer } = context.services;
  debitUsage(context);
  compactStoredLedger(context);
  endExpiredEscapes(context);
  if (blockEnforcer.getPermission() !== 'granted') return;

  await reconcileSelection(context);
  endObsoleteSession(context);
  if (readPlan(context).isShielded || !isAccessLimited(context)) await reconcileShield(context);
  await renewSession(context);
  await stopUnexpectedMonitors(blockEnforcer, readPlan(context).monitors);
  await startMissingMonitors(blockEnforcer, readPlan(context).monitors);
  await reconcileShield(context);
}
