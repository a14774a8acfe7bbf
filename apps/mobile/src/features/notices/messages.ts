const ko = {
  title: '공지사항',
  emptyTitle: '아직 공지가 없어요',
  emptyMessage: '새로 올라오면 여기에서 볼 수 있어요.',
  koreanOnly: '한국어로만 제공되는 내용이에요.',
  terms: {
    title: '이용약관',
    emptyTitle: '아직 게시된 약관이 없어요',
    read: '보기',
    caption: '제{{version}}판 · {{date}} 시행',
    statuses: { upcoming: '시행 예정', current: '시행 중', superseded: '이전 약관' },
  },
  errors: {
    termsNotPublished: '아직 신청을 받지 않아요. 콜센터에 문의해 주세요.',
    termsOutdated: '약관이 바뀌었어요. 새 약관을 확인하고 다시 동의해 주세요.',
  },
};

const en: typeof ko = {
  title: 'Notices',
  emptyTitle: 'No notices yet',
  emptyMessage: 'They will appear here once they are published.',
  koreanOnly: 'This text is available in Korean only.',
  terms: {
    title: 'Terms',
    emptyTitle: 'No terms yet',
    read: 'Read',
    caption: 'Version {{version}} · Effective {{date}}',
    statuses: { upcoming: 'Upcoming', current: 'Current', superseded: 'Earlier version' },
  },
  errors: {
    termsNotPublished: 'This is not open yet. Please ask the call centre.',
    termsOutdated: 'The terms have changed. Please read them and agree again.',
  },
};

export const noticesMessages = { ko, en };
