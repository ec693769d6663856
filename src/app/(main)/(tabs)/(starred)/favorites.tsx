export { FavoritesScreen as default } from '@/components/favorites/FavoritesScreen';
