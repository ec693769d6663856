import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { SendPlan } from '@/services/send/planSend';
import { findRefusal } from '@/services/send/sendChecks';
import { getDefaultStem } from '@/services/send/sendNames';
import type { SendContent, SendFormat, SendRequest } from '@/services/send/SendRequest';

interface SendOptions extends SendContent, Pick<SendRequest, 'stem' | 'sign'> {
  includeNotes: boolean;
}

export type SendForm = ReturnType<typeof useSendForm>;

export function useSendForm(plan: SendPlan) {
  const { clock, settingsStore } = useServices();
  const [initialState] = useState<SendOptions>(() => ({
    ...plan.defaultContent,
    stem: getDefaultStem(new Date(clock.getTimeMs())),
    sign: settingsStore.getSettings().signByDefault,
    includeNotes: false,
  }));
  const [state, setState] = useState(initialState);
  // The other options take one tap to choose again.
  const hasEdits =
    state.stem !== initialState.stem ||
    state.files.some((file, index) => file !== initialState.files[index]);
  // Derived, so that leaving the notes out again restores the earlier format.
  const options: SendOptions = state.includeNotes
    ? { ...state, format: 'zip', files: [...state.files, ...plan.optionalNotes] }
    : state;

  function updateOptions(changes: Partial<SendOptions>) {
    setState((currentState) => ({ ...currentState, ...changes }));
  }

  function setFormat(format: SendFormat) {
    if (format !== options.format) updateOptions({ format, includeNotes: false });
  }

  return { plan, options, hasEdits, refusal: findRefusal(options), updateOptions, setFormat };
}
