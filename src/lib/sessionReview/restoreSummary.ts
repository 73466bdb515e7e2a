import { formatCount } from '../../utils/formatters';
import type { RestoreReport } from '../logging/jobTypes';

/** Returns the user's account of what a restore changed in the log. */
export function describeRestore(report: Omit<RestoreReport, 'settings'>): string {
  const { addedSessionCount, addedSampleCount, extendedSessionCount, unchangedSessionCount } =
    report;
  const additions = [
    addedSessionCount > 0 && formatCount(addedSessionCount, 'session'),
    addedSampleCount > 0 && formatCount(addedSampleCount, 'sample'),
  ].filter(Boolean);
  const sentences = [
    additions.length > 0 && `Added ${additions.join(' and ')}.`,
    extendedSessionCount > 0 &&
      `Filled in the missing parts of ${formatCount(extendedSessionCount, 'session')}.`,
    unchangedSessionCount > 0 &&
      `${formatCount(unchangedSessionCount, 'session')} ${unchangedSessionCount === 1 ? 'was' : 'were'} already on this phone.`,
  ].filter(Boolean);
  return sentences.length > 0 ? sentences.join(' ') : 'The backup holds no sessions.';
}
