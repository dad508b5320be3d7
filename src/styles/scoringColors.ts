import type {GameOutcome} from '../../domain/scoring/results';
import type {Tone} from './tokens';

export const OUTCOME_TONES: Record<GameOutcome, Tone> = {
  win: 'success',
  loss: 'error',
  draw: 'neutral',
};
