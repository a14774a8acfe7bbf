const ko = {
  notFound: { title: '없는 화면이에요', message: '주소가 바뀌었거나 잘못 입력됐어요.' },
  language: '언어 (Language)',
  crash: {
    title: '화면을 열지 못했어요',
    message: '다시 시도해 주세요. 이미 마친 납부나 신청은 그대로 남아 있어요.',
  },
  update: {
    title: '앱을 업데이트해 주세요',
    message: '지금 버전은 더 이상 쓸 수 없어요. 가스 냄새 신고 전화는 바로 걸 수 있어요.',
    openAppStore: 'App Store에서 업데이트',
    openPlayStore: 'Play 스토어에서 업데이트',
  },
  errors: {},
};

const en: typeof ko = {
  notFound: { title: 'Page not found', message: 'The address has changed or was mistyped.' },
  language: 'Language (언어)',
  crash: {
    title: 'This screen could not be shown',
    message: 'Please try again. Payments and requests that you completed are not affected.',
  },
  update: {
    title: 'Please update the app',
    message: 'This version is no longer supported. You can still call about a gas smell.',
    openAppStore: 'Update in the App Store',
    openPlayStore: 'Update in the Play Store',
  },
  errors: {},
};

export const systemMessages = { ko, en };
