import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceActivitySelectionSheetView } from 'react-native-device-activity';

import { ActivityPicker } from '~/services/native/screenTime/ActivityPicker';

// The library loads its native module on import.
jest.mock('react-native-device-activity', () => ({
  DeviceActivitySelectionSheetView: 'SelectionSheet',
}));

/** Like the native view, emits the initial selection with its apps in another order. */
function renderPicker() {
  const onClose = jest.fn();
  render(<ActivityPicker selectionToken="feed,video" onClose={onClose} />);
  emitSelection('video,feed', 2);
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

it('reports null if the user changed nothing', () => {
  const onClose = renderPicker();

  fireSheetEvent('dismissRequest');
  advanceTimers(1000);

  expect(onClose.mock.calls).toEqual([[null]]);
});

it('reports an empty selection', () => {
  const onClose = renderPicker();

  emitSelection(null, 0);
  fireSheetEvent('dismissRequest');
  advanceTimers(1000);

  expect(onClose.mock.calls).toEqual([
    [{ selectionToken: null, appCount: 0, categoryCount: 0, websiteCount: 0 }],
  ]);
});
