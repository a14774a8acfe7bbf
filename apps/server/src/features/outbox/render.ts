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

function renderContent(
  { type, templates }: MessageDefinition,
  getVariables: GetVariables,
  { language, customerNo }: Delivery,
): Content {
  const values = getVariables(language);
  const variables: Content['variables'] = {};
  const fillTemplate = (template: string) =>
    template.replace(/#\{(\w+)\}/g, (_, name: string) => {
      const value = values[name] ?? (name === 'customerNo' ? customerNo : null);
      if (value === null) throw new Error(`The variable "${name}" of "${type}" has no value`);
      variables[name] = value;
      return value;
    });
  const { title, body } = templates[language];
  return { type, title: fillTemplate(title), body: fillTemplate(body), variables };
}

/** Words the messages that are still relevant, and records why each of the others is skipped. */
export async function renderDeliveries(
  context: OperationContext,
  definition: MessageDefinition,
  deliveries: Delivery[],
): Promise<Map<Delivery, Content>> {
  const contents = new Map<Delivery, Content>();
  if (deliveries.length === 0) return contents;
  const refIds = new Set(deliveries.map((delivery) => delivery.refId));
  const variablesByRefId = await definition.loadVariables(context, [...refIds]);

  for (const delivery of deliveries) {
    const getVariables = variablesByRefId.get(delivery.refId);
    if (getVariables && !delivery.isUnlinked) {
      contents.set(delivery, renderContent(definition, getVariables, delivery));
    } else if (getMessageState(delivery.statuses) === 'skipped') {
      delivery.reason = delivery.isUnlinked ? 'unlinked' : 'obsolete';
    }
  }
  return contents;
}
