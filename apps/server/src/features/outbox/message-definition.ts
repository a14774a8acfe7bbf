import type { Language, Localized } from '@city-gas/rules/languages';
import type { MessageType } from '@city-gas/rules/reminders';
import type { OperationContext } from '../../http/route-context.ts';

export type GetVariables = (language: Language) => Record<string, string>;

/** How a feature words one type of message. */
export interface MessageDefinition {
  type: MessageType;
  /**
   * `body` holds `#{name}` placeholders, the syntax of KakaoTalk templates. `#{customerNo}` defaults
   * to the number of the recipient's contract.
   */
  templates: Localized<{ title: string; body: string }>;
  /**
   * Loads the template variables of a batch, by reference ID, just before it is sent. A reference
   * with no entry is no longer relevant (a bill that has been paid), and its messages are skipped.
   */
  loadVariables(context: OperationContext, refIds: string[]): Promise<Map<string, GetVariables>>;
}
