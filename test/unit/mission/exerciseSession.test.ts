import { createExerciseSession } from '~/features/mission/exerciseSession';
import { createFakeScene, SET_LEAD_IN_MS } from '~test/fakes/fakeScene';
import { createFakeServices } from '~test/fakes/fakeServices';
import { buildPoseFrame, SIMULATED_REP_MS } from '~test/fakes/simulatedMovement';

function startSquatSession({
  placement = 'handheld',
  isMotionPermitted = true,
  initialRepsDone = 0,
} = {}) {
  const services = createFakeServices();
  const scene = createFakeScene(services);
  scene.setPhonePlacement(placement);
  const session = createExerciseSession(services, 'squat', 15, initialRepsDone);
  const stopSensors = session.startSensors(isMotionPermitted);

  function performSquats(repCount, subject, options) {
    scene.setSubject(subject);
    scene.startSet('squat', repCount, options);
    services.clock.advanceBy(SET_LEAD_IN_MS + repCount * SIMULATED_REP_MS);
  }

  return { services, scene, getState: session.store.getState, performSquats, stopSensors };
}

describe('with a handheld phone', () => {
  it('counts reps while a moving person is in view', () => {
    const { getState, performSquats } = startSquatSession();

    performSquats(7, 'person');

    expect(getState().repsDone).toBe(7);
  });

  it('stops counting at the target', () => {
    const { getState, performSquats } = startSquatSession();

    performSquats(20, 'person');

    expect(getState().repsDone).toBe(15);
  });

  it('counts nothing with nobody in view', () => {
    const { getState, performSquats } = startSquatSession();

    performSquats(15, 'nobody');

    expect(getState()).toMatchObject({ repsDone: 0, hint: 'personAbsent' });
  });

  it('counts nothing while the person in view is motionless', () => {
    const { services, getState, performSquats } = startSquatSession();
    services.poseStream.setSource((timestampMs) => buildPoseFrame('squat', 0, timestampMs));

    performSquats(15, 'person');

    expect(getState().repsDone).toBe(0);
  });

  it('counts unseen reps only while 80% of all reps had a person in view', () => {
    const { getState, performSquats } = startSquatSession();
    performSquats(8, 'person');

    performSquats(7, 'nobody');

    expect(getState().repsDone).toBe(10);
  });

  it('counts no additional unseen rep after a relaunch', () => {
    const { getState, performSquats } = startSquatSession({ initialRepsDone: 10 });

    performSquats(5, 'nobody');

    expect(getState().repsDone).toBe(10);
  });
});

it.each([
  ['handheld', 'tooGentle'],
  ['stationary', 'tooShallow'],
])('with a %s phone, small movements give the hint %s', (placement, expectedHint) => {
  const { getState, performSquats } = startSquatSession({ placement });

  performSquats(6, 'person', { isShallow: true });

  expect(getState()).toMatchObject({ repsDone: 0, hint: expectedHint });
});

describe('hold mode', () => {
  it('counts no reps', () => {
    const { getState, performSquats } = startSquatSession({
      isMotionPermitted: false,
      placement: 'stationary',
    });

    performSquats(5, 'person');

    expect(getState()).toMatchObject({ isHoldMode: true, repsDone: 0 });
  });

  it('starts if the accelerometer sends no sample for 3 seconds', () => {
    const { services, getState } = startSquatSession();
    services.accelerometer.setSource(() => null);

    services.clock.advanceBy(3000);

    expect(getState().isHoldMode).toBe(true);
  });

  it('pauses while nobody is in view', () => {
    const { services, scene, getState } = startSquatSession({ isMotionPermitted: false });
    scene.setSubject('person');
    services.clock.advanceBy(20_000);

    scene.setSubject('nobody');
    services.clock.advanceBy(120_000);

    expect(getState().heldSeconds).toBe(20);
  });

  it('pauses if the camera stops sending frames', () => {
    const { services, scene, getState } = startSquatSession({ isMotionPermitted: false });
    scene.setSubject('person');
    services.clock.advanceBy(5000);

    services.poseStream.setSource(() => null);
    services.clock.advanceBy(120_000);

    expect(getState().heldSeconds).toBe(5);
  });

  it('ignores a change of the wall clock', () => {
    const { services, scene, getState } = startSquatSession({ isMotionPermitted: false });
    scene.setSubject('person');

    services.clock.setWallClock('2027-01-11T06:30:00');
    services.clock.advanceBy(2000);

    expect(getState().heldSeconds).toBe(2);
  });
});

it('leaves no timer running once stopped', () => {
  const { services, stopSensors } = startSquatSession();

  stopSensors();

  expect(services.clock.getTimerCount()).toBe(0);
});
