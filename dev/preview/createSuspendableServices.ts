import type { AppServices } from '../../src/services/AppServices';
import type { VectorSample } from '../../src/services/MotionSource';

/** A suspended calibration stops at this sensor time, which is half way. */
const MEASURED_DURATION_SEC = 1;

type SampleListener = (sample: VectorSample) => void;

export type OperationName =
  | 'calibration'
  | 'databaseStatement'
  | 'documentPicker'
  | 'locationPermission'
  | 'photoPicker'
  | 'sensorDetection';

/** Lets `allowedCallCount` more calls finish. Later ones stay pending until the page is reloaded. */
export type SuspendOperation = (name: OperationName, allowedCallCount: number) => void;

function limitSensorTime(listener: SampleListener): SampleListener {
  let maxTimestampSec: number | undefined;
  return ({ timestampSec, vector }) => {
    maxTimestampSec ??= timestampSec + MEASURED_DURATION_SEC;
    listener({ timestampSec: Math.min(timestampSec, maxTimestampSec), vector });
  };
}

/** Wraps working services, so that a browser test can keep a loading or busy state on screen. */
export function createSuspendableServices<Services extends AppServices>(
  services: Services,
): { services: Services; suspendOperation: SuspendOperation } {
  const { fileExchange, location, motion, openDatabase, photoPicker } = services;
  const allowedCallCounts = new Map<OperationName, number>();

  function admitCall(name: OperationName): boolean {
    const allowedCallCount = allowedCallCounts.get(name) ?? Infinity;
    allowedCallCounts.set(name, allowedCallCount - 1);
    return allowedCallCount > 0;
  }

  function runIfAdmitted<Result>(
    name: OperationName,
    runOperation: () => Promise<Result>,
  ): Promise<Result> {
    return admitCall(name) ? runOperation() : new Promise(() => undefined);
  }

  const wrappedServices: Partial<AppServices> = {
    fileExchange: {
      ...fileExchange,
      pickDocument: (kind) =>
        runIfAdmitted('documentPicker', () => fileExchange.pickDocument(kind)),
    },
    location: {
      ...location,
      getPermission: () => runIfAdmitted('locationPermission', location.getPermission),
      requestPermission: () => runIfAdmitted('locationPermission', location.requestPermission),
    },
    motion: {
      ...motion,
      getAvailability: () => runIfAdmitted('sensorDetection', motion.getAvailability),
      subscribeAccelerometer: (intervalMs, listener) =>
        motion.subscribeAccelerometer(
          intervalMs,
          admitCall('calibration') ? listener : limitSensorTime(listener),
        ),
    },
    async openDatabase() {
      const database = await openDatabase();
      return {
        ...database,
        queryRows: (sql, parameters) =>
          runIfAdmitted('databaseStatement', () => database.queryRows(sql, parameters)),
        runStatement: (sql, parameters) =>
          runIfAdmitted('databaseStatement', () => database.runStatement(sql, parameters)),
      };
    },
    photoPicker: {
      pickPhoto: (options) => runIfAdmitted('photoPicker', () => photoPicker.pickPhoto(options)),
    },
  };

  return {
    services: { ...services, ...wrappedServices },
    suspendOperation: (name, allowedCallCount) =>
      void allowedCallCounts.set(name, allowedCallCount),
  };
}
