import { defineMessages } from '../../i18n/messages.ts';

export const messages = defineMessages({
  ko: {
    title: '결제 확인',
    description: '결제대행사 장애로 멈춘 결제와 환불, 매일 대사에서 발견된 차이입니다.',
    empty: '확인할 결제가 없습니다.',
    states: { open: '확인 필요', resolved: '처리 완료' },
    detectedAt: '발견 일시',
    problem: '내용',
    customer: '고객',
    order: (orderId: string) => `주문번호 ${orderId}`,
    paymentsOf: (date: string) => `${date} 결제분`,
    receipt: (receiptNo: string) => `영수증 ${receiptNo}`,
    ourAmount: '자사 기록',
    gatewayAmount: '대행사 기록',
    resolution: '처리',
    resolve: '완료로 기록',
    resolveTitle: '처리 내용 기록',
    resolveDescription: '기록만 남습니다. 청구서나 결제 금액은 바뀌지 않습니다.',
    note: '처리 내용',
    resolved: '처리 완료로 기록했습니다.',
    resolvedByRetry: '재시도로 자동 해결',
    kinds: {
      gatewayUnreachable: {
        name: '결제 결과 미확인',
        advice: '1분마다 다시 확인합니다. 계속되면 결제대행사에 문의해 주세요.',
      },
      refundDelayed: {
        name: '환불 지연',
        advice: '1분마다 다시 요청합니다. 따로 환불하지 말아 주세요.',
      },
      refundRefused: {
        name: '환불 거절',
        advice: '과오납금으로 남겼습니다. 고객에게 환불 신청을 안내해 주세요.',
      },
      amountMismatch: {
        name: '결제 금액 불일치',
        advice: '결제대행사 관리자 화면에서 결제와 환불 내역을 확인해 주세요.',
      },
      refundMismatch: {
        name: '환불 금액 불일치',
        advice: '결제대행사에서 직접 취소한 건이면 수납 취소 자료를 올려 주세요.',
      },
      unknownCharge: {
        name: '기록에 없는 결제',
        advice: '결제대행사 관리자 화면에서 주문번호를 찾아 출처를 확인해 주세요.',
      },
      reconciliationFailed: {
        name: '일일 대사 실패',
        advice:
          '7일 동안 매시간 다시 시도합니다. 계속되면 결제대행사에 문의하고, 그날의 결제 내역을 내려받아 직접 대조해 주세요.',
      },
      missingCharge: {
        name: '대행사에 없는 결제',
        advice: '결제대행사에 문의하고, 입금이 없으면 수납 취소 자료를 올려 주세요.',
      },
    },
  },
  en: {
    title: 'Payments that need attention',
    description:
      'Payments and refunds held up by the gateway, and differences from the daily reconciliation.',
    empty: 'No payment needs attention.',
    states: { open: 'Needs attention', resolved: 'Resolved' },
    detectedAt: 'Detected',
    problem: 'Problem',
    customer: 'Customer',
    order: (orderId) => `Order ${orderId}`,
    paymentsOf: (date) => `Payments of ${date}`,
    receipt: (receiptNo) => `Receipt ${receiptNo}`,
    ourAmount: 'Our record',
    gatewayAmount: 'Gateway',
    resolution: 'Resolution',
    resolve: 'Resolve',
    resolveTitle: 'Record what was done',
    resolveDescription: 'This only keeps a record. No bill or payment changes.',
    note: 'What was done',
    resolved: 'Marked as resolved.',
    resolvedByRetry: 'Resolved by a retry',
    kinds: {
      gatewayUnreachable: {
        name: 'Result unknown',
        advice: 'It is checked again every minute. If this lasts, contact the gateway.',
      },
      refundDelayed: {
        name: 'Refund delayed',
        advice: "It is retried every minute. Don't refund it separately.",
      },
      refundRefused: {
        name: 'Refund refused',
        advice: 'The amount was kept as credit. Ask the customer to claim a refund.',
      },
      amountMismatch: {
        name: 'Charge differs',
        advice: "Check the charge and its refunds in the gateway's dashboard.",
      },
      refundMismatch: {
        name: 'Refund differs',
        advice: 'If it was cancelled at the gateway, import a reversal for the bill.',
      },
      unknownCharge: {
        name: 'Unknown charge',
        advice: "Look up the order in the gateway's dashboard to find its source.",
      },
      reconciliationFailed: {
        name: 'Daily reconciliation failed',
        advice:
          "It is retried hourly for 7 days. If this lasts, contact the gateway and compare that day's export by hand.",
      },
      missingCharge: {
        name: 'No charge at the gateway',
        advice: 'Ask the gateway. If no money arrived, import a reversal for the bill.',
      },
    },
  },
});
