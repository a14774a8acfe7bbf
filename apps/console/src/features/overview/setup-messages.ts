import { defineMessages } from '../../i18n/messages.ts';

export const setupMessages = defineMessages({
  ko: {
    title: '서비스를 열기 전에 할 일',
    progress: (doneCount: number, stepCount: number) =>
      `${stepCount}가지 중 ${stepCount - doneCount}가지가 남았습니다. 모두 마치면 이 목록은 사라집니다.`,
    state: '상태',
    step: '할 일',
    action: '바로 가기',
    done: '완료',
    needed: '필요',
    steps: {
      onCall: {
        name: '당직 연락망',
        reason: '당직자가 있어야 가스 냄새 신고를 문자로 알릴 수 있습니다.',
        action: '연락망 열기',
      },
      centres: {
        name: '모든 지역의 고객센터',
        reason: '고객센터가 있는 지역에서만 방문과 이사를 예약할 수 있습니다.',
        action: '고객센터 등록',
      },
      contracts: {
        name: '계약 자료',
        reason: '계약이 있어야 고객이 고객번호를 연결할 수 있습니다.',
        action: '계약 자료 올리기',
      },
      bills: {
        name: '청구 자료',
        reason:
          '청구서가 있어야 요금을 보고 낼 수 있습니다. 이미 받은 요금은 수납 자료도 올려야 미납으로 보이지 않습니다.',
        action: '청구 자료 올리기',
      },
      tariffs: {
        name: '요금 단가',
        reason: '단가가 있어야 요금 계산 과정과 예상 요금을 보여 줄 수 있습니다.',
        action: '단가 등록',
      },
      terms: {
        name: '약관',
        reason: '약관을 종류별로 모두 게시하면 회원가입과 자동이체 신청이 열립니다.',
        action: '약관 게시',
      },
    },
  },
  en: {
    title: 'Before customers can be served',
    progress: (doneCount, stepCount) =>
      `${doneCount} of ${stepCount} done. This list disappears when all are.`,
    state: 'State',
    step: 'Step',
    action: 'Go to',
    done: 'Done',
    needed: 'Needed',
    steps: {
      onCall: {
        name: 'The on-call list',
        reason: 'A gas smell report pages only the phones on this list.',
        action: 'Open the list',
      },
      centres: {
        name: 'A service centre for every area',
        reason: 'Visits and moves can be booked only in an area that has a centre.',
        action: 'Add centres',
      },
      contracts: {
        name: 'Contracts',
        reason: 'A customer can link only a number that has a contract.',
        action: 'Import contracts',
      },
      bills: {
        name: 'Bills',
        reason:
          'Customers see and pay the bills that you import. Import past receipts too, or paid bills show as unpaid.',
        action: 'Import bills',
      },
      tariffs: {
        name: 'Tariffs',
        reason: 'The explanation of a bill and the forecast are calculated from them.',
        action: 'Add a tariff',
      },
      terms: {
        name: 'Terms',
        reason: 'Sign-up and auto-debit applications open once every kind is published.',
        action: 'Publish terms',
      },
    },
  },
});
