export { HistoryScreen as default } from '@/features/history/list/HistoryScreen';
