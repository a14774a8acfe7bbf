import { getMessageState } from '@city-gas/rules/outbox';
import type { MessageType } from '@city-gas/rules/reminders';
import type { OperationContext } from '../../http/route-context.ts';
import type { Delivery } from './deliveries.ts';
import type { MessageDefinition } from './message-definition.ts';

export interface Content {
  type: MessageType;
  title: string;
  body: string;
  variables: Record<string, string>;
}

function fillTemplate(template: string, variables: Record<string, string>): string {
  return template.replace(/#\{(\w+)\}/g, (_, name: string) => {
    const value = variables[name];
    if (value === undefined) throw new Error(`The template variable "${name}" has no value`);
    return value;
  });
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
    const variables = variablesByRefId.get(delivery.refId)?.(delivery.language);
    if (variables && !delivery.isUnlinked) {
      const { title, body } = definition.templates[delivery.language];
      contents.set(delivery, {
        type: definition.type,
        title: fillTemplate(title, variables),
        body: fillTemplate(body, variables),
        variables,
      });
    } else if (getMessageState(delivery.statuses) === 'skipped') {
      delivery.reason = delivery.isUnlinked ? 'unlinked' : 'obsolete';
    }
  }
  return contents;
}
