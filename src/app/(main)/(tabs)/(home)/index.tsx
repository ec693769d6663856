import { IndexScreen } from '@/components/files/directory/IndexScreen';
import { useCurrentLocation } from '@/hooks/locations/useCurrentLocation';

export default function IndexRoute() {
  const location = useCurrentLocation();
  return <IndexScreen key={location} directoryId={location} />;
}
