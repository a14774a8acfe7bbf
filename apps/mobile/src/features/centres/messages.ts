const ko = {
  title: '고객센터 찾기',
  subtitle: '가스를 쓰는 곳의 시·군을 골라 주세요.',
  area: '시·군',
  hours: '운영 시간',
  call: '{{name}}에 전화',
  callCentre: {
    title: '어느 지역이든',
    message: '요금이나 그 밖의 문의는 콜센터에서도 도와드려요.',
    call: '콜센터에 전화',
  },
  errors: { centreMissing: '이 지역은 아직 앱에 고객센터가 없어요. 콜센터로 전화해 주세요.' },
};

const en: typeof ko = {
  title: 'Find a service centre',
  subtitle: 'Choose the city or county where you use gas.',
  area: 'City or county',
  hours: 'Hours',
  call: 'Call the service centre',
  callCentre: {
    title: 'For any area',
    message: 'The call centre also helps with bills and other questions.',
    call: 'Call the call centre',
  },
  errors: {
    centreMissing:
      'This area has no service centre in the app yet. Please contact the call centre.',
  },
};

export const centresMessages = { ko, en };
