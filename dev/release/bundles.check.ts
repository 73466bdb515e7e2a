import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exportPhoneBundles } from './exportPhoneBundles';

for (const { platform, sourcePaths } of exportPhoneBundles()) {
  void test(`the ${platform} bundle holds the device services`, () => {
    assert.ok(sourcePaths.includes('/src/services/device/createDeviceServices.ts'));
  });

  void test(`the ${platform} bundle holds no file of dev/ or tests/`, () => {
    assert.deepEqual(
      sourcePaths.filter((sourcePath) => /^\/(dev|tests)\//.test(sourcePath)),
      [],
    );
  });
}
