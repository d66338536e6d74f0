import { createHintDebouncer } from '~/domain/missionHint';

it('ignores a hint that lasts less than 500 ms', () => {
  const debounceHint = createHintDebouncer('continue');

  const shownHints = [
    debounceHint('personAbsent', 0),
    debounceHint('personAbsent', 499),
    debounceHint('continue', 500),
    debounceHint('personAbsent', 750),
  ];

  expect(shownHints).toEqual(['continue', 'continue', 'continue', 'continue']);
});

it('shows a hint that lasts 500 ms', () => {
  const debounceHint = createHintDebouncer('continue');
  debounceHint('tooShallow', 0);

  expect(debounceHint('tooShallow', 500)).toBe('tooShallow');
});

it('keeps a shown hint for 1200 ms', () => {
  const debounceHint = createHintDebouncer('continue');
  debounceHint('tooShallow', 0);
  debounceHint('tooShallow', 500);
  debounceHint('continue', 600);

  expect([debounceHint('continue', 1699), debounceHint('continue', 1700)]).toEqual([
    'tooShallow',
    'continue',
  ]);
});
