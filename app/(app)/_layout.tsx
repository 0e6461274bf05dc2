export { StackLayout as default } from '@/src/features/shell/StackLayout';

export const unstable_settings = { anchor: '(tabs)' };
