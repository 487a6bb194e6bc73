const PROFESSIONAL_CTL = 150;

/** In ascending order; together they cover every score from 0 to 100. */
export const BENCHMARK_BANDS = [
  { label: 'Starting out', minScore: 0, maxScore: 14 },
  { label: 'Recreational', minScore: 15, maxScore: 29 },
  { label: 'Club rider', minScore: 30, maxScore: 49 },
  { label: 'Amateur racer', minScore: 50, maxScore: 69 },
  { label: 'Elite', minScore: 70, maxScore: 89 },
  { label: 'Professional', minScore: 90, maxScore: 100 },
] as const;

export function calculateFitnessScore(ctl: number): number {
  return Math.min(100, Math.round((ctl / PROFESSIONAL_CTL) * 100));
}

export function getBenchmarkBand(score: number): (typeof BENCHMARK_BANDS)[number] {
  return BENCHMARK_BANDS.find(({ maxScore }) => score <= maxScore)!;
}
