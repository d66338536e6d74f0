import type { WindDown } from '~/domain/windDown';

/**
 * Defaults to 22:30, steps of 2 and 5 minutes and the charger, saved on 11 January 2027 at 05:00.
 */
export function buildWindDown(overrides: Partial<WindDown> = {}): WindDown {
  return {
    startTime: '22:30',
    steps: [
      { text: 'Stretch', minutes: 2 },
      { text: 'Read', minutes: 5 },
    ],
    proofMethod: 'charger',
    codePayload: null,
    enabled: true,
    activeSince: '2027-01-11T05:00:00+01:00',
    ...overrides,
  };
}
