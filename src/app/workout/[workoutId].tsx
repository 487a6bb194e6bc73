export { WorkoutDetailScreen as default } from '@/features/library/WorkoutDetailScreen';
