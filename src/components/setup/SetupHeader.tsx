import { View } from 'react-native';

import { Logo } from '@/components/primitives/Logo';
import { TitleBlock } from '@/components/primitives/TitleBlock';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { SetupStep } from '@/services/setup/setupStep';

const ITEM_COUNT = 3;
const PASSED_ITEM_COUNTS: Record<SetupStep, number> = {
  install: 0,
  launch: 1,
  connect: 1,
  chooseKey: 2,
  backUpKey: 3,
};

/** The app's name above a bar with one segment for each item of the check. */
export function SetupHeader({ step }: { step: SetupStep }) {
  const styles = useStyles();
  const passedItemCount = PASSED_ITEM_COUNTS[step];
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Logo size={SIZES.smallLogo} />
        <View>
          <TitleBlock title="Sealfolio" subtitle="Encrypted camera" />
        </View>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Setup check"
        aria-valuemin={0}
        aria-valuemax={ITEM_COUNT}
        aria-valuenow={passedItemCount}
        style={styles.stepBar}
      >
        {Array.from({ length: ITEM_COUNT }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < passedItemCount && styles.passedSegment]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: SPACING.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepBar: { flexDirection: 'row', gap: SPACING.sm },
  segment: {
    flex: 1,
    height: SIZES.thinTrack,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  passedSegment: { backgroundColor: colors.primary },
}));
