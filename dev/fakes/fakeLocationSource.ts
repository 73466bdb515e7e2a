import type {
  LocationFix,
  LocationPermission,
  LocationSource,
} from '../../src/services/LocationSource';
import { createEmitter, type Emitter } from './createEmitter';

export interface FakeLocationSource extends LocationSource {
  permission: LocationPermission;
  /** What the user chooses in the permission dialog. */
  permissionAnswer: LocationPermission;
  areServicesEnabled: boolean;
  fixes: Emitter<LocationFix>;
}

export function createFakeLocationSource(): FakeLocationSource {
  const fake: FakeLocationSource = {
    permission: 'precise',
    permissionAnswer: 'precise',
    areServicesEnabled: true,
    fixes: createEmitter(),
    getPermission: () => Promise.resolve(fake.permission),
    requestPermission() {
      if (fake.permission === 'notAsked') fake.permission = fake.permissionAnswer;
      return Promise.resolve(fake.permission);
    },
    checkServicesEnabled: () => Promise.resolve(fake.areServicesEnabled),
    subscribe: (onFix) => fake.fixes.subscribe(onFix),
  };
  return fake;
}
