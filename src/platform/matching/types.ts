import type { MatchingEngine } from '@/core/ports/matching';

export interface Matching {
  matchingEngine: MatchingEngine;
}
