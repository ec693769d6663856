import { getUserMessage } from '@/utils/errors';

import { Notice } from './Notice';
import type { PressHandler } from './types';

interface ErrorNoticeProps {
  title?: string;
  error: unknown;
  onRetry: PressHandler;
}

/** Reports a failed query beside other content. */
export function ErrorNotice({ title, error, onRetry }: ErrorNoticeProps) {
  const action = { label: 'Try again', onPress: onRetry };
  return <Notice tone="error" title={title} message={getUserMessage(error)} action={action} />;
}
