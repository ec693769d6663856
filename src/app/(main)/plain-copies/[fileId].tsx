export { PlainCopyScreen as default } from '@/components/plainCopies/PlainCopyScreen';
