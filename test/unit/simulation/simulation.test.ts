import { EVENT_HANDLERS, simulateYear, YEAR_MS } from './simulateYear';

const DEFAULT_SEEDS = '1-3';

const EXPECTED_OUTCOMES = [
  ...['wake pending', 'wake completed', 'wake skipped', 'alarm stopped'],
  ...['night pending', 'night completed', 'night missed'],
  ...['delivery system', 'delivery notification', 'delivery null'],
  ...['refusal permissionMissing', 'refusal limitReached', 'refusal systemError'],
  ...['earn open', 'earn shielded', 'ledger checkIn', 'ledger usage'],
  ...['hard open', 'hard shielded', 'window saved', 'window locked'],
  ...['escape opened', 'escape refused', 'escape failed'],
  ...['storage unsaved', 'alarms failed', 'blocker failed'],
];

/** Parses one seed ("17") or an inclusive range ("1-1000"). */
function parseSeeds(text) {
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(text) ?? [];
  if (!(Number(first) <= Number(last))) {
    throw new RangeError(`SIMULATION_SEEDS must be a seed or an ascending range, got "${text}"`);
  }
  return Array.from({ length: last - first + 1 }, (_, index) => Number(first) + index);
}

const summaryBySeed = new Map();

/** Simulates each seed once. */
async function getSummary(seed) {
  if (!summaryBySeed.has(seed)) summaryBySeed.set(seed, await simulateYear(seed));
  return summaryBySeed.get(seed);
}

describe('a simulated year', () => {
  const customSeeds = process.env.SIMULATION_SEEDS;
  const totals = { eventCount: 0, reconciliationCount: 0 };

  afterAll(() => {
    if (customSeeds) process.stdout.write(`Seeds ${customSeeds}: ${JSON.stringify(totals)}\n`);
  });

  it.each(parseSeeds(customSeeds ?? DEFAULT_SEEDS))(
    'keeps every invariant with seed %i',
    async (seed) => {
      const { elapsedMs, eventCount, reconciliationCount } = await getSummary(seed);
      totals.eventCount += eventCount;
      totals.reconciliationCount += reconciliationCount;

      expect(elapsedMs).toBeGreaterThanOrEqual(YEAR_MS);
    },
  );

  it('reaches every kind of event and outcome with the default seeds', async () => {
    const missingNames = new Set([...Object.keys(EVENT_HANDLERS), ...EXPECTED_OUTCOMES]);

    for (const seed of parseSeeds(DEFAULT_SEEDS)) {
      const { eventKinds, outcomes } = await getSummary(seed);
      eventKinds.forEach((kind) => missingNames.delete(kind));
      outcomes.forEach((outcome) => missingNames.delete(outcome));
    }

    expect([...missingNames]).toEqual([]);
  });
});
