import { addDays, addMinutes, getSeoulInstant } from '@city-gas/rules/calendar';
import type { OperationContext } from '../../apps/server/src/http/route-context.ts';

export async function loadSampleOnCallList({ db }: OperationContext): Promise<void> {
  await db
    .insertInto('onCallContacts')
    .values([
      { position: 1, name: '강민수', phone: '01000009001', language: 'ko' },
      { position: 2, name: '오세진', phone: '01000009002', language: 'ko' },
    ])
    .execute();
}

/** The report is closed, so it sounds no alarm and pages nobody. */
export async function loadSampleSmellReport({ db, today }: OperationContext): Promise<void> {
  const createdAt = getSeoulInstant(addDays(today, -2), '19:42');
  await db
    .insertInto('reports')
    .values({
      kind: 'gasSmell',
      location: '광산구 들꽃로 18, 102동 3층 복도',
      detail: '저녁부터 계량기 근처에서 냄새가 납니다.',
      contactPhone: '01000003001',
      state: 'closed',
      createdAt,
      acknowledgedAt: addMinutes(createdAt, 1),
      acknowledgedBy: '정태영',
      closedAt: addMinutes(createdAt, 55),
      closedBy: '정태영',
      resolution:
        '계량기 연결부의 미세 누출을 확인해 패킹을 교체했습니다. 재검사 결과 이상 없습니다.',
    })
    .execute();
}
