import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '../../src/components/common/Card';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { FAULTS } from '../preview/phoneState';
import type { Preview } from '../preview/startPreview';

const PERMISSION_OPTIONS = [
  { value: 'notAsked', label: 'Not asked' },
  { value: 'denied', label: 'Denied' },
  { value: 'approximate', label: 'Rough' },
  { value: 'precise', label: 'Precise' },
] as const;

const SIGNAL_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'weak', label: 'Weak' },
  { value: 'good', label: 'Good' },
] as const;

export function FaultControls({ phone, simulator, relaunchApp }: Preview): ReactElement {
  const { faults, locationPermission } = useStore(phone);
  const gpsSignal = useStore(simulator.controls, (controls) => controls.gpsSignal);

  function setFault(fault: (typeof FAULTS)[number], isActive: boolean): void {
    const otherFaults = faults.filter((name) => name !== fault.name);
    phone.setState({ faults: isActive ? [...otherFaults, fault.name] : otherFaults });
    if (fault.needsRelaunch) relaunchApp();
  }

  return (
    <Card heading="Denials and failures">
      <SegmentedControl
        label="Location permission"
        options={PERMISSION_OPTIONS}
        value={locationPermission}
        onChange={(value) => phone.setState({ locationPermission: value })}
      />
      <SegmentedControl
        label="GPS signal"
        options={SIGNAL_OPTIONS}
        value={gpsSignal}
        onChange={(value) => simulator.controls.setState({ gpsSignal: value })}
      />
      {FAULTS.map((fault) => (
        <SwitchRow
          key={fault.name}
          label={fault.label}
          value={faults.includes(fault.name)}
          onChange={(isActive) => setFault(fault, isActive)}
        />
      ))}
    </Card>
  );
}
