import { createOfficeClient } from './factories.ts';
import type { TestServer } from './test-server.ts';

export const FIRST_ON_CALL = { name: '김당직', phone: '01000009001' };
export const SECOND_ON_CALL = { name: '이대기', phone: '01000009002' };

export const SMELL_REPORT = {
  kind: 'gasSmell',
  location: '서구 온누리로 12, 101동 계단',
  detail: '3층에서 냄새가 심해요',
  contactPhone: '01000001234',
} as const;

/** Puts two phones on call, and returns a client with the safety role. */
export async function createSafetyDesk(server: TestServer) {
  const office = await createOfficeClient(server, 'safety');
  await office('PUT /office/on-call', { body: { items: [FIRST_ON_CALL, SECOND_ON_CALL] } });
  return office;
}

export function listPagedPhones(server: TestServer) {
  return server.inbox.map((message) => message.to);
}
