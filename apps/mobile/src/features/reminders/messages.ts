const ko = {
  title: '알림 설정',
  subtitle: '알림마다 받을 방법을 골라 주세요.',
  androidChannelName: '요금·검침·방문 알림',
  pushOff: {
    title: '앱 알림이 꺼져 있어요',
    message: '카카오톡과 문자는 그대로 받을 수 있어요. 앱 알림도 받으려면 설정에서 허용해 주세요.',
  },
  noPush: {
    title: '앱 알림은 휴대폰 앱으로만 가요',
    message: '카카오톡과 문자는 앱이 없어도 받을 수 있어요.',
  },
  channels: { push: '앱 알림', messenger: '카카오톡', sms: '문자' },
  types: {
    payment: { title: '요금', description: '새 청구서, 납부 마감일, 자동이체 결과' },
    reading: { title: '자가검침', description: '검침 기간이 시작될 때와 끝나기 전' },
    safety: { title: '안전점검', description: '점검을 받을 때가 되면' },
    visit: { title: '방문 예약', description: '예약 확정과 변경, 방문 하루 전' },
    request: { title: '민원 신청', description: '환불, 분할납부 등의 처리 결과' },
  },
  errors: {},
};

const en: typeof ko = {
  title: 'Notifications',
  subtitle: 'Choose how each reminder reaches you.',
  androidChannelName: 'Reminders',
  pushOff: {
    title: 'Push notifications are off',
    message: 'KakaoTalk and text messages still work. To get push too, allow it in settings.',
  },
  noPush: {
    title: 'Push goes only to the phone app',
    message: 'KakaoTalk and text messages work without it.',
  },
  channels: { push: 'Push', messenger: 'KakaoTalk', sms: 'Text message' },
  types: {
    payment: { title: 'Payments', description: 'New bills, due dates and auto-debit results' },
    reading: { title: 'Self-reading', description: 'When it is time to read your meter' },
    safety: { title: 'Safety checks', description: 'When an inspection is due' },
    visit: { title: 'Visits', description: 'Confirmations, changes and the day before' },
    request: { title: 'Requests', description: 'Decisions on refunds and instalments' },
  },
  errors: {},
};

export const remindersMessages = { ko, en };
