import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/primitives/Chip';
import { SIZES, SPACING } from '@/constants/layout';
import { LOCATION_NAMES } from '@/constants/locations';
import { useServices } from '@/contexts/ServicesContext';
import { useVisibleLocations } from '@/hooks/locations/useVisibleLocations';
import type { StorageLocation } from '@/types/files';

import { LOCATION_OPTIONS } from './locationOptions';
import { requestLocationAccess } from './requestLocationAccess';

interface LocationChipsProps {
  value: StorageLocation | undefined;
  /** Called only with a location that the app may use. */
  onChange: (location: StorageLocation) => void;
}

export function LocationChips({ value, onChange }: LocationChipsProps) {
  const services = useServices();
  const { data: locations = [], refetch } = useVisibleLocations();

  async function selectLocation(location: StorageLocation) {
    if (await requestLocationAccess(services, location)) onChange(location);
    else await refetch();
  }

  return (
    <View role="radiogroup" aria-label="Location" style={styles.chips}>
      {locations.map((location) => (
        <Chip
          key={location}
          role="radio"
          label={LOCATION_NAMES[location]}
          icon={LOCATION_OPTIONS[location].icon}
          isSelected={location === value}
          onPress={() => selectLocation(location)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SIZES.touchTarget - SIZES.chip,
    paddingVertical: SPACING.sm,
  },
});
