import { AppError } from '@/utils/errors';

import type { Hold } from './Hold';
import type { KeychainState } from './KeychainState';
import {
  confirmPrompt,
  type Prompt,
  type PromptChoice,
  type PromptExtras,
  type PromptHandler,
  type PromptResult,
  type PromptType,
} from './prompts';

function createInvalidPromptError(promptId: number): AppError {
  return new AppError('keyManagerUnavailable', `promptId=${promptId} is no longer valid`);
}

/** Tracks the one valid prompt, from the response that issues it to the retry after it. */
export class PromptController {
  readonly launchedPrompts: Prompt[] = [];
  readonly choices = new Map<PromptType, PromptChoice>();
  readonly holds = new Map<PromptType, Hold>();
  handler: PromptHandler | null = null;

  private latestPromptId = 0;
  private pendingPrompt: Prompt | null = null;
  private confirmedExtras: PromptExtras | null = null;

  constructor(private readonly state: KeychainState) {}

  issuePrompt(prompt: Prompt): number {
    this.pendingPrompt = prompt;
    this.confirmedExtras = null;
    this.latestPromptId += 1;
    return this.latestPromptId;
  }

  async launchPrompt(promptId: number): Promise<PromptResult> {
    const prompt = this.pendingPrompt;
    if (!prompt || promptId !== this.latestPromptId) throw createInvalidPromptError(promptId);
    this.pendingPrompt = null;
    this.launchedPrompts.push(prompt);

    const { result, keyIds } = await this.getChoice(prompt);
    if (result === 'canceled') return result;
    this.confirmedExtras = await confirmPrompt(this.state, prompt, keyIds);
    return this.confirmedExtras ? 'confirmed' : 'canceled';
  }

  /** The extras are single-use. Without them, a picker is requested again. */
  takeExtras(promptId: number | undefined): PromptExtras {
    if (promptId === undefined) return {};
    if (promptId !== this.latestPromptId) throw createInvalidPromptError(promptId);
    const extras = this.confirmedExtras ?? {};
    this.confirmedExtras = null;
    return extras;
  }

  private async getChoice(prompt: Prompt): Promise<PromptChoice> {
    const hold = this.holds.get(prompt.type);
    this.holds.delete(prompt.type);
    await hold?.waitForRelease();
    return this.handler?.(prompt) ?? this.choices.get(prompt.type) ?? { result: 'confirmed' };
  }
}
