export { ThreatScreen as default } from '@/src/features/threats/ThreatScreen';
