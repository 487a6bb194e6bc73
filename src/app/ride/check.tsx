export { PreRideCheckScreen as default } from '@/features/player/PreRideCheckScreen';
