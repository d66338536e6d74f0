import { createAppContext } from '~/state/appContext';
import { createFakeServices } from '~test/fakes/fakeServices';
import storageFormat1 from '~test/fixtures/storageFormat1.json';

// A fixture is what a released version wrote. Never edit one; add a migration and a new fixture.
it('opens every record of format 1', () => {
  const { formatVersion, ...expectedData } = storageFormat1;

  const { store } = createAppContext(createFakeServices({ data: storageFormat1 }));

  expect(store.getState()).toMatchObject({ ...expectedData, storageStatus: 'ready' });
});
