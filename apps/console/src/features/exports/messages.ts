import { defineMessages } from '../../i18n/messages.ts';

export const messages = defineMessages({
  ko: {
    title: '자료 내려받기',
    description: '내려받은 사람과 대상 고객은 접근 기록에 남습니다.',
    from: '시작일',
    to: '종료일',
    format: '파일 형식',
    formats: { xlsx: 'xlsx (엑셀에서 열기)', csv: 'CSV (ERP에 넣기)' },
    kind: '자료',
    content: '내용',
    file: '파일',
    download: '내려받기',
    kinds: {
      payments: '납부와 환불',
      readings: '승인된 자가검침',
      mandates: '자동이체 신청',
      visits: '방문 예약',
    },
    contents: {
      payments: '기간 중 앱에서 납부된 청구서와 결제취소, 과오납 환불',
      readings: '기간 중 승인된 지침',
      mandates: '기간 중 신청되거나 상태가 바뀐 건. 계좌번호와 생년월일이 그대로 들어 있습니다.',
      visits: '방문일이 기간 안에 있는 예약. 취소된 건도 들어 있습니다.',
    },
  },
  en: {
    title: 'Exports',
    description: 'The audit log records who downloaded whose data.',
    from: 'From',
    to: 'To',
    format: 'Format',
    formats: { xlsx: 'xlsx (for Excel)', csv: 'CSV (for the ERP)' },
    kind: 'Data',
    content: 'Content',
    file: 'File',
    download: 'Download',
    kinds: {
      payments: 'Payments and refunds',
      readings: 'Accepted readings',
      mandates: 'Auto-debit mandates',
      visits: 'Visits',
    },
    contents: {
      payments: 'Bills paid in the app, and refunds, on these dates',
      readings: 'Readings accepted on these dates',
      mandates:
        'Mandates made or changed on these dates, with full account numbers and birth dates',
      visits: 'Visits booked for these dates, including cancelled ones',
    },
  },
});
