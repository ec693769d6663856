import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Upload from 'lucide-react-native/icons/upload';

import { Sheet } from '@/components/primitives/Sheet';
import { SheetRow } from '@/components/primitives/SheetRow';
import { LOCATION_NAMES } from '@/constants/locations';
import { listVisibleLocations, type LegacyAccess } from '@/services/locations/locationAccess';
import type { StorageLocation } from '@/types/files';

import { LOCATION_OPTIONS } from './locationOptions';

export type LocationChoice = StorageLocation | 'copyIn' | 'copyOut' | 'restoreAccess';

interface LocationSheetProps {
  currentLocation: StorageLocation;
  legacyAccess: LegacyAccess;
  onClose: (choice: LocationChoice | null) => void;
}

export function LocationSheet({ currentLocation, legacyAccess, onClose }: LocationSheetProps) {
  return (
    <Sheet
      title="Location"
      subtitle="Uninstalling deletes the app folder and the private folder."
      onClose={() => onClose(null)}
    >
      {listVisibleLocations(legacyAccess).map((location) => (
        <SheetRow
          key={location}
          {...LOCATION_OPTIONS[location]}
          label={LOCATION_NAMES[location]}
          isSelected={location === currentLocation}
          onPress={() => onClose(location)}
        />
      ))}
      {(legacyAccess === 'denied' || legacyAccess === 'blocked') && (
        <SheetRow
          hasDivider
          icon={HardDrive}
          label="Allow storage access"
          description="Shows the phone’s shared folders here"
          onPress={() => onClose('restoreAccess')}
        />
      )}
      {legacyAccess === 'unsupported' && (
        <>
          <SheetRow
            hasDivider
            icon={Download}
            label="Copy in"
            description="Add files from any other folder or app"
            onPress={() => onClose('copyIn')}
          />
          <SheetRow
            icon={Upload}
            label="Copy out"
            description="Save files to any other folder or drive"
            onPress={() => onClose('copyOut')}
          />
        </>
      )}
    </Sheet>
  );
}
