export { OnboardingScreen as default } from '@/src/features/auth/OnboardingScreen';
