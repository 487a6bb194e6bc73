export { AddRideScreen as default } from '@/features/coach/AddRideScreen';
