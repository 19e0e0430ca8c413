import type { VerdictKind } from '@rowrose/contract';
import type { Tone } from '../theme';
import type { IconName } from './Icon';

/** A lower `rank` is more urgent. */
export const VERDICT_STYLES: Record<VerdictKind, { rank: number; tone: Tone; icon: IconName }> = {
  spray: { rank: 0, tone: 'critical', icon: 'water-outline' },
  unknown: { rank: 1, tone: 'unknown', icon: 'help-circle-outline' },
  scout: { rank: 2, tone: 'warning', icon: 'eye-outline' },
  watch: { rank: 3, tone: 'info', icon: 'partly-sunny-outline' },
  protected: { rank: 4, tone: 'low', icon: 'shield-checkmark-outline' },
  none: { rank: 5, tone: 'low', icon: 'checkmark-circle-outline' },
};
