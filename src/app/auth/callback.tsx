export { AuthorizationReturnScreen as default } from '@/features/account/AuthorizationReturnScreen';
