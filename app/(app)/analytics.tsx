export { AnalyticsScreen as default } from '@/src/features/analytics/AnalyticsScreen';
