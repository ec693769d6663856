export { HealthGroupScreen as default } from '@/components/health/HealthGroupScreen';
