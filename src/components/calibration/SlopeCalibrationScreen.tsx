import type { ReactElement } from 'react';

import { useSlopeCalibration } from '../../hooks/useSlopeCalibration';
import { ColumnPair } from '../common/ColumnPair';
import { PillButton } from '../common/PillButton';
import { CalibrationScreenContainer } from './CalibrationScreenContainer';
import { InstructionCard } from './InstructionCard';
import { MeasureButton } from './MeasureButton';
import { SlopeDrawing } from './SlopeDrawing';
import { SlopeResult } from './SlopeResult';
import { StepCard } from './StepCard';

const STEP_CONTENT = {
  first: {
    heading: 'Step 1 of 2',
    title: 'Measure facing one way',
    explanation: 'You measure twice on one spot, facing opposite ways, and the slope cancels out.',
    instructions: [
      'Park on firm, even ground. A gentle slope is fine.',
      'Mark where the tyres stand.',
      'Tap Measure and sit still for two seconds.',
    ],
    buttonLabel: 'Measure',
  },
  second: {
    heading: 'Step 2 of 2',
    title: 'Now turn round',
    explanation: 'The first measurement is done. Leave the phone exactly as it is in its mount.',
    instructions: [
      'Turn the vehicle to face the other way.',
      'Park with the tyres on the same marks.',
      'Tap Measure again and sit still.',
    ],
    buttonLabel: 'Measure again',
  },
};

export function SlopeCalibrationScreen(): ReactElement {
  return (
    <CalibrationScreenContainer title="Level on a slope">
      <SlopeCalibrationSteps />
    </CalibrationScreenContainer>
  );
}

function SlopeCalibrationSteps(): ReactElement {
  const { step, measurePosition, restartCalibration } = useSlopeCalibration();
  if (step.name === 'saved') return <SlopeResult slopeDeg={step.slopeDeg} />;

  const { heading, title, explanation, instructions, buttonLabel } = STEP_CONTENT[step.name];
  const isSecondStep = step.name === 'second';
  return (
    <ColumnPair
      first={
        <InstructionCard
          drawing={<SlopeDrawing isTurnedRound={isSecondStep} />}
          instructions={instructions}
        />
      }
      second={
        <>
          <StepCard heading={heading} title={title} explanation={explanation} />
          <MeasureButton key={step.name} label={buttonLabel} onMeasure={measurePosition} />
          {isSecondStep && (
            <PillButton variant="outlined" label="Start over" onPress={restartCalibration} />
          )}
        </>
      }
    />
  );
}
