import type { Language } from '@city-gas/rules/languages';
import { getMessageState } from '@city-gas/rules/outbox';
import type { MessageType } from '@city-gas/rules/reminders';
import type { OperationContext } from '../../http/route-context.ts';
import type { Delivery } from './deliveries.ts';
import type { GetVariables, MessageDefinition } from './message-definition.ts';

export interface Content {
  type: MessageType;
  title: string;
  body: string;
  variables: Record<string, string>;
}

/** Alternates literal text and variable names, and starts with text. */
type TemplateParts = string[];

function splitTemplate(template: string): TemplateParts {
  return template.split(/#\{(\w+)\}/);
}

/** Splits the templates once, for all the messages of a batch. */
function createRenderer({ type, templates }: MessageDefinition, language: Language) {
  const titleParts = splitTemplate(templates[language].title);
  const bodyParts = splitTemplate(templates[language].body);

  return function renderContent(getVariables: GetVariables, customerNo: string | null): Content {
    const values = getVariables(language);
    const variables: Content['variables'] = {};
    function useVariable(name: string): string {
      const value = values[name] ?? (name === 'customerNo' ? customerNo : null);
      if (value === null) throw new Error(`The variable "${name}" of "${type}" has no value`);
      variables[name] = value;
      return value;
    }
    const fillTemplate = (parts: TemplateParts) =>
      parts.reduce((text, part, index) => text + (index % 2 === 0 ? part : useVariable(part)));
    return { type, title: fillTemplate(titleParts), body: fillTemplate(bodyParts), variables };
  };
}

/** Renders the messages that are still relevant, and records why each of the others is skipped. */
export async function renderDeliveries(
  context: OperationContext,
  definition: MessageDefinition,
  deliveries: Delivery[],
): Promise<Map<Delivery, Content>> {
  const contents = new Map<Delivery, Content>();
  if (deliveries.length === 0) return contents;
  const refIds = new Set(deliveries.map((delivery) => delivery.refId));
  const variablesByRefId = await definition.loadVariables(context, [...refIds]);
  const renderers = { ko: createRenderer(definition, 'ko'), en: createRenderer(definition, 'en') };

  for (const delivery of deliveries) {
    const getVariables = variablesByRefId.get(delivery.refId);
    if (getVariables && !delivery.isUnlinked) {
      contents.set(delivery, renderers[delivery.language](getVariables, delivery.customerNo));
    } else if (getMessageState(delivery.statuses) === 'skipped') {
      delivery.reason = delivery.isUnlinked ? 'unlinked' : 'obsolete';
    }
  }
  return contents;
}
