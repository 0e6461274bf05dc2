export { ThreatsScreen as default } from '@/src/features/threats/ThreatsScreen';
