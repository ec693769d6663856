export { StartupScreen as default } from '@/components/shell/StartupScreen';
