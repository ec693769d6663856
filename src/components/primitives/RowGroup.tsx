import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Card } from './Card';

/** A card with a divider between its direct children. */
export function RowGroup({ children, ...props }: ViewProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} isPadded={false}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { borderTopWidth: SIZES.border, borderTopColor: colors.fill },
}));
