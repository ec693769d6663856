export { PlainCopiesScreen as default } from '@/components/plainCopies/PlainCopiesScreen';
