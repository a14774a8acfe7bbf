import type { Localized } from '@city-gas/rules/languages';
import { defineMessages } from '../../i18n/messages.ts';

export const auditMessages = defineMessages({
  ko: {
    title: '접근 기록',
    description:
      '누가 어느 고객의 정보를 보거나 바꿨는지 2년 동안 보관합니다. 고치거나 지울 수 없습니다.',
    occurredAt: '일시',
    date: '날짜',
    actor: '직원 또는 API 키',
    unknownActor: '등록되지 않은 아이디',
    action: '작업',
    result: '결과',
    succeeded: '성공',
    refused: '처리 안 됨',
    customerNo: '고객번호',
    moreCustomers: (count: number) => `외 ${count}건`,
  },
  en: {
    title: 'Audit log',
    description:
      'Who saw or changed whose data. Entries are kept for 2 years and cannot be edited or deleted.',
    occurredAt: 'Time',
    date: 'Date',
    actor: 'Staff member or API key',
    unknownActor: 'Unknown ID',
    action: 'Action',
    result: 'Result',
    succeeded: 'Succeeded',
    refused: 'Refused',
    customerNo: 'Customer number',
    moreCustomers: (count) => `and ${count} more`,
  },
});

/** For the commands and endpoints that a resource name and a method do not describe. */
export const actionNames: Record<string, Localized> = {
  'office import': { ko: '명령줄에서 자료 올리기', en: 'Imported on the command line' },
  'office export': { ko: '명령줄에서 자료 내려받기', en: 'Exported on the command line' },
  'GET /office/centres/:region/days/:date/visits': {
    ko: '방문 일정표 조회',
    en: 'Day sheet viewed',
  },
  'POST /office/session': { ko: '로그인', en: 'Sign-in' },
  'DELETE /office/session': { ko: '로그아웃', en: 'Signed out' },
  'POST /office/setup/complete': { ko: '로그인 설정', en: 'Set up their sign-in' },
  'POST /office/staff/:id/reset': { ko: '직원 로그인 초기화', en: 'Reset a member’s sign-in' },
};

/** The refusals that an auditor looks for, by error code. */
export const denialNames: Record<string, Localized> = {
  forbidden: { ko: '권한 없음', en: 'Not permitted' },
  staffCredentialsIncorrect: { ko: '로그인 실패', en: 'Sign-in failed' },
  totpCodeUsed: { ko: '이미 쓴 인증 코드', en: 'Code already used' },
  passwordIncorrect: { ko: '비밀번호 틀림', en: 'Wrong password' },
};

export const methodNames: Record<string, Localized> = {
  GET: { ko: '조회', en: 'viewed' },
  POST: { ko: '등록', en: 'added' },
  PUT: { ko: '변경', en: 'changed' },
  PATCH: { ko: '변경', en: 'changed' },
  DELETE: { ko: '삭제', en: 'removed' },
};

/** By the path segment that follows `/office/`. */
export const resourceNames: Record<string, Localized> = {
  'api-keys': { ko: 'API 키', en: 'API key' },
  'audit-log': { ko: '접근 기록', en: 'Audit log' },
  'auto-debits': { ko: '자동이체', en: 'Auto-debits' },
  centres: { ko: '고객센터', en: 'Centre' },
  contracts: { ko: '계약', en: 'Contracts' },
  customers: { ko: '고객 정보', en: 'Customer data' },
  exports: { ko: '내려받기 자료', en: 'Export' },
  holidays: { ko: '공휴일', en: 'Holiday' },
  imports: { ko: '올린 자료', en: 'Import' },
  'link-reports': { ko: '연결 신고', en: 'Link reports' },
  links: { ko: '앱 연결', en: 'Link' },
  notices: { ko: '공지사항', en: 'Notice' },
  'on-call': { ko: '당직 연락망', en: 'On-call list' },
  password: { ko: '비밀번호', en: 'Password' },
  'payment-incidents': { ko: '확인할 결제', en: 'Payments' },
  readings: { ko: '자가검침', en: 'Readings' },
  regions: { ko: '지역별 계약', en: 'An area’s contracts' },
  reports: { ko: '안전 신고', en: 'Reports' },
  requests: { ko: '민원', en: 'Requests' },
  staff: { ko: '직원', en: 'Staff member' },
  tariffs: { ko: '요금 단가', en: 'Tariff' },
  terms: { ko: '약관', en: 'Terms' },
  visits: { ko: '방문 예약', en: 'Visits' },
};
