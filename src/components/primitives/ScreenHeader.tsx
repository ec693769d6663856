import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';

import { Button, type ButtonProps } from './Button';
import { CompactTouchable } from './CompactTouchable';
import { IconTile } from './IconTile';
import { TitleBlock } from './TitleBlock';
import type { PressHandler } from './types';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: PressHandler;
  /** Shows a close button instead of the back button. */
  onClose?: PressHandler;
  closeLabel?: string;
  /** `IconButton` elements. */
  actions?: ReactNode;
  /** A compact button at the end of the header, such as Save. */
  primaryAction?: ButtonProps;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  closeLabel = 'Close',
  actions,
  primaryAction,
}: ScreenHeaderProps) {
  const onNavigate = onClose ?? onBack;
  return (
    <View style={styles.header}>
      {onNavigate && (
        <CompactTouchable
          label={onClose ? closeLabel : 'Back'}
          onPress={onNavigate}
          size={SIZES.iconTile}
          borderRadius={RADII.tile}
        >
          <IconTile icon={onClose ? X : ChevronLeft} size="header" />
        </CompactTouchable>
      )}
      <View style={styles.titles}>
        {/* Beside icon buttons the title is a name, whose length must not move the content. */}
        <TitleBlock
          title={title}
          subtitle={subtitle}
          titleLineCount={actions ? 1 : 2}
          subtitleLineCount={2}
        />
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
      {primaryAction && <Button isCompact {...primaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
});
