import { createAppStore, type AppStore } from '../../src/store';
import { launchApp } from '../../src/store/thunks/appThunks';
import { createTestServices, type TestOptions, type TestServices } from './createTestServices';

export interface PlanStore {
  store: AppStore;
  services: TestServices;
}

/** Loads a store from the storage of `services`, as a launch does, and renders nothing. */
export async function launchStore(services: TestServices): Promise<AppStore> {
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  return store;
}

export async function createPlanStore(options?: TestOptions): Promise<PlanStore> {
  const services = await createTestServices(options);
  return { services, store: await launchStore(services) };
}
