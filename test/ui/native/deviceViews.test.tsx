import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Component } from 'react';
import { View } from 'react-native';

import { createCameraPreview } from '~/services/native/views/createCameraPreview';
import { createCodeScanner } from '~/services/native/views/createCodeScanner';
import { createTimePicker } from '~/services/native/views/createTimePicker';

/** Like expo-camera's view, reports ready once per mount. A picture is its capture options. */
class FakeCameraView extends Component {
  componentDidMount() {
    void Promise.resolve().then(this.props.onCameraReady);
  }

  async takePictureAsync(options) {
    return options;
  }

  render() {
    return <View {...this.props} />;
  }
}

describe('CameraPreview', () => {
  let vision, onReady, onError, CameraPreview;

  beforeEach(() => {
    vision = { startPoseTracking: jest.fn().mockResolvedValue() };
    onReady = jest.fn();
    onError = jest.fn();
    CameraPreview = createCameraPreview(FakeCameraView, vision, () => 42);
    render(<View />);
  });

  function showPreview(props) {
    screen.rerender(
      <CameraPreview
        facing="front"
        isPoseTrackingEnabled
        onReady={onReady}
        onError={onError}
        {...props}
      />,
    );
    return act(() => Promise.resolve());
  }

  it('captures a frame in memory, without a shutter sound', async () => {
    await showPreview();

    const options = await onReady.mock.lastCall[0].captureFrame();

    expect(options).toEqual({ pictureRef: true, shutterSound: false });
  });

  it('does not track poses unless enabled', async () => {
    await showPreview({ isPoseTrackingEnabled: false });

    expect(vision.startPoseTracking).not.toHaveBeenCalled();
  });

  it('starts pose tracking when it is enabled after the first render', async () => {
    await showPreview({ isPoseTrackingEnabled: false });

    await showPreview({ isPoseTrackingEnabled: true });

    expect(vision.startPoseTracking.mock.calls).toEqual([[42]]);
  });

  it('reports a failure to start pose tracking', async () => {
    vision.startPoseTracking.mockRejectedValue(new Error('Output refused'));

    await showPreview();

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('CodeScanner', () => {
  const CodeScanner = createCodeScanner(FakeCameraView);

  it.each([
    ['4006381333931', [['4006381333931']]],
    [undefined, []],
  ])('handles a code with data %s', (data, expectedCalls) => {
    const onScan = jest.fn();
    render(<CodeScanner onScan={onScan} />);

    fireEvent(screen.root, 'barcodeScanned', { data });

    expect(onScan.mock.calls).toEqual(expectedCalls);
  });
});

describe('TimePicker', () => {
  const TimePicker = createTimePicker(View);

  it('shows the time in UTC', () => {
    render(<TimePicker value="02:30" />);

    expect(screen.root.props).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2001-01-01T02:30:00Z'),
    });
  });

  it.each(['00:30', '12:30'])('reports %s without a local offset', (time) => {
    const onChange = jest.fn();
    render(<TimePicker value="07:00" onChange={onChange} />);

    fireEvent(screen.root, 'valueChange', {}, new Date(`2001-01-01T${time}:00Z`));

    expect(onChange).toHaveBeenCalledWith(time);
  });
});
