import { Button, type ButtonProps } from '@/components/primitives/Button';
import type { PressHandler } from '@/components/primitives/types';

import { openInOtherAppAction } from './openInOtherAppAction';

interface OpenInOtherAppButtonProps extends Pick<ButtonProps, 'variant'> {
  /** Undefined hides the button. */
  onPress: PressHandler | undefined;
}

export function OpenInOtherAppButton({ onPress, variant }: OpenInOtherAppButtonProps) {
  if (!onPress) return null;
  const { label, icon } = openInOtherAppAction;
  return <Button label={label} icon={icon} variant={variant} onPress={onPress} />;
}
