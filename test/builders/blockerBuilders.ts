import { type BlockConfig, DEFAULT_BLOCK_CONFIG } from '~/domain/blockConfig';
import type { LedgerEntry } from '~/domain/earnLedger';
import type { EscapeUse } from '~/domain/escapeUse';
import { type DateTime, SECONDS_PER_MINUTE } from '~/domain/time';
import { INITIAL_UPTIME_MS } from '~test/fakes/fakeClock';

/**
 * Defaults to Earn mode with 6 apps and 1 category. Its window is 22:00–07:00, Monday to Friday.
 */
export function buildBlockConfig(overrides: Partial<BlockConfig> = {}): BlockConfig {
  return {
    ...DEFAULT_BLOCK_CONFIG,
    selectionToken: 'feed,clips',
    appCount: 6,
    categoryCount: 1,
    ...overrides,
  };
}

/** Builds a credit for positive `deltaMinutes`, and a debit otherwise. */
export function buildLedgerEntry(
  deltaMinutes: number,
  at: DateTime = '2027-01-11T05:00:00+01:00',
): LedgerEntry {
  return {
    id: `${at} ${deltaMinutes}`,
    at,
    deltaSeconds: deltaMinutes * SECONDS_PER_MINUTE,
    source: deltaMinutes > 0 ? 'checkIn' : 'usage',
  };
}

/** Defaults to an escape at 23:30 on Monday 11 January 2027. */
export function buildEscapeUse(overrides: Partial<EscapeUse> = {}): EscapeUse {
  const { at = '2027-01-11T23:30:00+01:00' } = overrides;
  return {
    id: 'escape-1',
    windowDate: '2027-01-11',
    at,
    reason: 'Need the address for tomorrow',
    timerStart: {
      epochMs: Date.parse(at),
      monotonicMs: INITIAL_UPTIME_MS,
      timeZone: 'Europe/Berlin',
    },
    ...overrides,
  };
}
