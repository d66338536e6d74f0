import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceActivitySelectionSheetView } from 'react-native-device-activity';

import { ActivityPicker } from '~/services/native/screenTime/ActivityPicker';

// The library loads its native module on import.
jest.mock('react-native-device-activity', () => ({
  DeviceActivitySelectionSheetView: 'SelectionSheet',
}));

function renderPicker() {
  const onClose = jest.fn();
  render(<ActivityPicker selectionToken="feed" onClose={onClose} />);
  return onClose;
}

function fireSheetEvent(eventName, nativeEvent = {}) {
  fireEvent(screen.UNSAFE_getByType(DeviceActivitySelectionSheetView), eventName, { nativeEvent });
}

function emitSelection(familyActivitySelection, applicationCount) {
  fireSheetEvent('selectionChange', {
    familyActivitySelection,
    applicationCount,
    categoryCount: 0,
    webDomainCount: 0,
  });
}

function advanceTimers(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

it('reports a selection that the native view emits after the dismissal', () => {
  const onClose = renderPicker();

  fireSheetEvent('dismissRequest');
  advanceTimers(100);
  emitSelection('news,chat', 2);
  advanceTimers(1000);

  expect(onClose.mock.calls).toEqual([
    [{ selectionToken: 'news,chat', appCount: 2, categoryCount: 0, websiteCount: 0 }],
  ]);
});

it.each([
  ['null for the initial selection', 'feed', 1, null],
  [
    'an empty selection',
    null,
    0,
    { selectionToken: null, appCount: 0, categoryCount: 0, websiteCount: 0 },
  ],
])('reports %s', (_, token, appCount, expected) => {
  const onClose = renderPicker();

  emitSelection(token, appCount);
  fireSheetEvent('dismissRequest');
  advanceTimers(1000);

  expect(onClose.mock.calls).toEqual([[expected]]);
});
