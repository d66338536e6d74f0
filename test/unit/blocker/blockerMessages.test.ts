import { getReasonError } from '~/features/blocker/escape/escapePresentation';
import {
  formatSelection,
  getSelectionError,
} from '~/features/blocker/selection/selectionPresentation';

describe('formatSelection', () => {
  it.each([
    [0, 0, 0, 'No apps chosen'],
    [1, 0, 0, '1 app'],
    [0, 2, 0, '2 categories'],
    [6, 1, 0, '6 apps and 1 category'],
    [6, 2, 1, '6 apps, 2 categories and 1 website'],
  ])(
    'formats %i apps, %i categories and %i websites',
    (appCount, categoryCount, websiteCount, expected) => {
      expect(formatSelection({ appCount, categoryCount, websiteCount })).toBe(expected);
    },
  );
});

describe('getSelectionError', () => {
  it('accepts 50 apps and 50 websites', () => {
    expect(getSelectionError({ appCount: 50, websiteCount: 50 })).toBeNull();
  });

  it('refuses a 51st website', () => {
    expect(getSelectionError({ appCount: 3, websiteCount: 51 })).toMatch(/^You chose 51 websites/);
  });
});

describe('getReasonError', () => {
  it.each(['Call Mum!!', 'a'.repeat(200), '👨‍👩‍👧'.repeat(200), '明日の面接の住所を確認'])(
    'accepts reason %#',
    (reason) => {
      expect(getReasonError(reason, true)).toBeNull();
    },
  );

  it.each(['', ' '.repeat(12), '  Too short  ', 'a          b', '👨‍👩‍👧'.repeat(9)])(
    'refuses %j as too short',
    (reason) => {
      expect(getReasonError(reason, true)).toBe('Write at least 10 characters first.');
    },
  );

  it('does not report a short reason before it is submitted', () => {
    expect(getReasonError('Bor', false)).toBeNull();
  });

  it('reports a long reason at once', () => {
    expect(getReasonError('a'.repeat(201), false)).toBe(
      'Use 200 characters or fewer. This reason has 201.',
    );
  });
});
