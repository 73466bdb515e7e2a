import type {
  LocationFix,
  LocationPermission,
  LocationSource,
} from '../../src/services/LocationSource';
import { combineSubscriptions } from '../../src/utils/combineSubscriptions';
import { createEmitter, type Emitter } from './createEmitter';

export interface FakeLocationSource extends LocationSource {
  permission: LocationPermission;
  /** What the user chooses in the permission dialog. */
  permissionAnswer: LocationPermission;
  areServicesEnabled: boolean;
  servicesSettingsOpenCount: number;
  fixes: Emitter<LocationFix>;
  errors: Emitter<undefined>;
}

export function createFakeLocationSource(): FakeLocationSource {
  const fake: FakeLocationSource = {
    permission: 'precise',
    permissionAnswer: 'precise',
    areServicesEnabled: true,
    servicesSettingsOpenCount: 0,
    fixes: createEmitter(),
    errors: createEmitter(),
    getPermission: () => Promise.resolve(fake.permission),
    requestPermission() {
      if (fake.permission === 'notAsked') fake.permission = fake.permissionAnswer;
      return Promise.resolve(fake.permission);
    },
    checkServicesEnabled: () => Promise.resolve(fake.areServicesEnabled),
    openServicesSettings() {
      fake.servicesSettingsOpenCount += 1;
    },
    subscribe: (onFix, onError) =>
      combineSubscriptions([fake.fixes.subscribe(onFix), fake.errors.subscribe(onError)]),
  };
  return fake;
}
