import { createNativePoseStream } from '~/services/native/nativePoseStream';
import { createEmitter } from '~test/fakes/emitter';

function convertFrame(overrides) {
  const emitters = { onFrame: createEmitter() };
  const vision = {
    addListener: (name, listener) => ({ remove: emitters[name].subscribe(listener) }),
  };
  const poseFrames = [];
  createNativePoseStream(vision).subscribe((frame) => poseFrames.push(frame));
  emitters.onFrame.emit({
    timestampMs: 5000,
    aspectRatio: 0.75,
    bodies: [],
    personBoxes: [],
    ...overrides,
  });
  return poseFrames[0];
}

it('emits a frame without a person', () => {
  expect(convertFrame({})).toEqual({
    timestampMs: 5000,
    aspectRatio: 0.75,
    joints: {},
    personBox: null,
  });
});

it('moves the origin of a joint to the top left', () => {
  const { joints } = convertFrame({ bodies: [{ nose: [0.4, 0.75, 0.9] }] });

  expect(joints).toEqual({ nose: [0.4, 0.25, 0.9] });
});

it('drops a joint with confidence 0', () => {
  expect(convertFrame({ bodies: [{ leftKnee: [0, 1, 0] }] }).joints).toEqual({});
});

it('selects a near, horizontal body over a distant, upright one', () => {
  const distantBody = { nose: [0.5, 0.9, 1], leftAnkle: [0.6, 0.6, 1] };
  const nearBody = { nose: [0.1, 0.25, 1], leftAnkle: [0.9, 0.25, 1] };

  const { joints } = convertFrame({ bodies: [distantBody, nearBody] });

  expect(joints.nose).toEqual([0.1, 0.75, 1]);
});

it('selects the largest box and moves its origin to the top left', () => {
  const face = { x: 0.4, y: 0.5, width: 0.1, height: 0.1 };
  const upperBody = { x: 0.2, y: 0.125, width: 0.5, height: 0.5 };

  const { personBox } = convertFrame({ personBoxes: [face, upperBody] });

  expect(personBox).toEqual({ x: 0.2, y: 0.375, width: 0.5, height: 0.5 });
});
