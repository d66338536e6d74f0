import { createCodeReadCounter, isMatchingCode } from '~/domain/codePayload';

describe('isMatchingCode', () => {
  it.each([
    ['bedside 🌙', 'bedside 🌙'],
    ['036000291452', '0036000291452'],
    ['0036000291452', '036000291452'],
  ])('accepts %j for the registered %j', (scannedPayload, registeredPayload) => {
    expect(isMatchingCode(scannedPayload, registeredPayload)).toBe(true);
  });

  it.each([
    ['kitchen', 'bedside'],
    ['BEDSIDE', 'bedside'],
    ['1036000291452', '036000291452'],
    ['0123', '123'],
    ['bedside', null],
    ['', null],
    ['', ''],
    [' ', ' '],
  ])('rejects %j for the registered %j', (scannedPayload, registeredPayload) => {
    expect(isMatchingCode(scannedPayload, registeredPayload)).toBe(false);
  });
});

describe('createCodeReadCounter', () => {
  it('confirms a code once, on its third read', () => {
    expect(['a', 'a', 'a', 'a'].map(createCodeReadCounter())).toEqual([false, false, true, false]);
  });

  it('counts two codes in view separately', () => {
    expect(['a', 'b', 'a', 'b', 'a'].findIndex(createCodeReadCounter())).toBe(4);
  });

  it('never confirms an empty payload', () => {
    expect(['', '', ''].some(createCodeReadCounter())).toBe(false);
  });
});
