import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { Touchable, type TouchableProps } from '@/components/primitives/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useSetting } from '@/hooks/useSetting';
import { BURST_COUNT_RANGE } from '@/services/settings/settingsSchema';
import { formatCount } from '@/utils/format';

import { SIDE_CONTROL_SIZE } from './cameraLayout';

const { min, max } = BURST_COUNT_RANGE;
const BURST_COUNTS = Array.from({ length: max - min + 1 }, (_, index) => min + index);

function CountButton({ count, ...props }: TouchableProps & { count: number }) {
  const styles = useStyles();
  const isSelected = props['aria-checked'] === true;
  return (
    <Touchable {...props} style={[styles.button, isSelected && styles.selectedButton]}>
      <Text variant="button" tone={isSelected ? 'onPrimary' : 'default'}>
        ×{count}
      </Text>
    </Touchable>
  );
}

export function BurstCountButton({ isDisabled }: { isDisabled: boolean }) {
  const styles = useStyles();
  const [burstCount, setBurstCount] = useSetting('burstCount');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function selectCount(count: number) {
    await setBurstCount(count);
    setIsSheetOpen(false);
  }

  return (
    <>
      <CountButton
        count={burstCount}
        label={`Burst, ${formatCount(burstCount, 'photo')}`}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Burst"
          subtitle="Photos for each press of the shutter"
          onClose={() => setIsSheetOpen(false)}
        >
          <View role="radiogroup" style={styles.grid}>
            {BURST_COUNTS.map((count) => (
              <View key={count} style={styles.cell}>
                <CountButton
                  count={count}
                  role="radio"
                  aria-checked={count === burstCount}
                  label={formatCount(count, 'photo')}
                  onPress={() => selectCount(count)}
                />
              </View>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIDE_CONTROL_SIZE,
    height: SIDE_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  selectedButton: { backgroundColor: colors.primary },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg, padding: SPACING.sm },
  cell: { width: '20%', alignItems: 'center' },
}));
