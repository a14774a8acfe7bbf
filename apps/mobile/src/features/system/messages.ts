const ko = {
  notFound: { title: '없는 화면이에요', message: '주소가 바뀌었거나 잘못 입력됐어요.' },
  language: '언어 (Language)',
  errors: {},
};

const en: typeof ko = {
  notFound: { title: 'Page not found', message: 'The address has changed or was mistyped.' },
  language: 'Language (언어)',
  errors: {},
};

export const systemMessages = { ko, en };
