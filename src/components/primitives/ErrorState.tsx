import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getUserMessage } from '@/utils/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './types';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: PressHandler;
}

/** Fills the space of content whose query failed. */
export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState icon={TriangleAlert} tone="error" title={title} message={getUserMessage(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
