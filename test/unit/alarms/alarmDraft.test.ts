import { createAlarmDraft, parseAlarmDraft } from '~/features/alarms/alarmDraft';

function parseDraftWith(changes) {
  return parseAlarmDraft({ ...createAlarmDraft(undefined), ...changes });
}

it.each([
  ['5', 5],
  ['50', 50],
  [' 20 ', 20],
  ['020', 20],
  ['２５', 25],
  ['٢٥', 25],
  ['२५', 25],
])('reads the rep target "%s" as %i', (repTargetText, expectedTarget) => {
  expect(parseDraftWith({ repTargetText })).toMatchObject({
    settings: { repTarget: expectedTarget },
    repTargetError: null,
  });
});

it.each(['4', '51', '', '7.5', '-10', '1e1', 'ten'])(
  'rejects the rep target "%s"',
  (repTargetText) => {
    expect(parseDraftWith({ repTargetText }).repTargetError).toBe('Choose 5 to 50 reps.');
  },
);

it('ignores the hidden rep target of a water photo', () => {
  expect(
    parseDraftWith({ missionType: 'waterPhoto', repTargetText: '99' }).repTargetError,
  ).toBeNull();
});

it.each(['a', '👨‍👩‍👧', '朝', 'e\u0301'])('accepts a label of 40 × %s', (character) => {
  expect(parseDraftWith({ label: ` ${character.repeat(40)} ` }).labelError).toBeNull();
});

it('stores markup in a label as text', () => {
  expect(parseDraftWith({ label: '<b>"Gym"</b> & $1' }).settings.label).toBe('<b>"Gym"</b> & $1');
});

it('stores a label of zero-width spaces as empty', () => {
  expect(parseDraftWith({ label: '\u200b \u200b' }).settings.label).toBe('');
});
