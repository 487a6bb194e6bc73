export { RideDetailScreen as default } from '@/features/history/detail/RideDetailScreen';
