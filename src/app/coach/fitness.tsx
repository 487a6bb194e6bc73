export { FitnessScreen as default } from '@/features/coach/FitnessScreen';
