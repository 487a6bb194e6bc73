export { AvailabilityScreen as default } from '@/features/plan/AvailabilityScreen';
