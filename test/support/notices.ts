import type { ApiClient } from '@city-gas/contract/client';
import type { TermsKind } from '@city-gas/rules/notices';
import { createOfficeClient } from './factories.ts';
import type { TestServer } from './test-server.ts';

/** Publishes a new version of each kind of terms through the office API, and returns their IDs. */
export async function publishTerms(adminApi: ApiClient): Promise<Record<TermsKind, string>> {
  async function publishKind(kind: TermsKind, title: string) {
    const body = `제1조 (목적)\n${title}의 본문입니다.`;
    const terms = await adminApi('POST /office/terms', { body: { kind, title, body } });
    return terms.id;
  }
  return {
    service: await publishKind('service', '서비스 이용약관'),
    privacy: await publishKind('privacy', '개인정보 수집·이용 동의'),
    autoDebit: await publishKind('autoDebit', '자동이체 약관'),
  };
}

export async function createTerms(server: TestServer) {
  return publishTerms(await createOfficeClient(server));
}
