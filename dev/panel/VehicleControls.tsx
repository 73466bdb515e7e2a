import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '../../src/components/common/Card';
import { RadioRow } from '../../src/components/common/RadioRow';
import type { Preview } from '../preview/startPreview';
import { SCENARIOS } from '../simulator/scenarios';
import { AngleSlider } from './AngleSlider';

export function VehicleControls({ simulator }: Preview): ReactElement {
  const { pose, scenario: playingScenario } = useStore(simulator.controls);
  return (
    <Card heading="Vehicle">
      <RadioRow
        label="Parked"
        hint="Holds the angles below"
        isSelected={playingScenario === null}
        onSelect={() => simulator.setPose({})}
      />
      <AngleSlider
        label="Roll"
        value={pose.rollDeg}
        min={-90}
        max={90}
        onChange={(rollDeg) => simulator.setPose({ rollDeg })}
      />
      <AngleSlider
        label="Pitch"
        value={pose.pitchDeg}
        min={-90}
        max={90}
        onChange={(pitchDeg) => simulator.setPose({ pitchDeg })}
      />
      {SCENARIOS.map(({ label, hint, scenario }) => (
        <RadioRow
          key={label}
          label={label}
          hint={hint}
          isSelected={scenario === playingScenario}
          onSelect={() => simulator.playScenario(scenario)}
        />
      ))}
    </Card>
  );
}
