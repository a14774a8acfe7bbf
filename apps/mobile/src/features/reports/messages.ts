const ko = {
  title: '긴급 신고',
  stepsTitle: '가스 냄새가 나면',
  steps: {
    closeValves: { title: '밸브를 잠그세요', detail: '가스기기 콕과 중간밸브, 계량기 밸브' },
    ventilate: { title: '창문과 문을 여세요', detail: '환풍기와 선풍기는 쓰지 마세요.' },
    avoidSparks: { title: '불과 전기는 쓰지 마세요', detail: '스위치는 켜지도 끄지도 마세요.' },
    callOutside: {
      title: '밖에 나가서 전화하세요',
      detail: '점검받기 전에는 불을 다시 켜지 마세요.',
    },
  },
  fireCall: '불이 났거나 다친 사람이 있어요',
  otherTitle: '다른 신고와 문의',
  findCentre: '고객센터 찾기',
  useMyAddress: '내 주소 넣기',
  send: '신고 보내기',
  done: '확인',
  notSent: '접수되지 않았어요. 지금 전화하세요.',
  gasSmell: {
    title: '가스 냄새 신고서',
    notice: '전화가 가장 빨라요. 통화가 어려울 때 밖에서 작성해 주세요.',
    location: '냄새가 나는 곳',
    contactPhone: '연락받을 전화번호',
    detail: '자세한 상황 (선택)',
    sentTitle: '신고가 접수됐어요',
    sentMessage: '안전한 곳에서 전화를 기다려 주세요. 곧 연락이 없으면 아래 번호로 전화해 주세요.',
  },
  digging: {
    title: '굴착공사 신고',
    notice:
      '이 신고는 굴착공사정보지원센터(EOCS, 1644-0001)에 해야 하는 법정 신고를 대신하지 않아요.',
    location: '공사 장소',
    contactPhone: '시공사 전화번호',
    detail: '공사 내용 (선택)',
    sentTitle: '신고가 접수됐어요',
    sentMessage: '땅을 파기 전에 굴착공사정보지원센터에도 꼭 신고해 주세요.',
    callEocs: '지원센터에 전화',
  },
  locationHint: '주소나 가까운 건물 이름',
  startsOn: '공사 시작일',
  startsOnHint: '이미 시작했다면 오늘을 골라 주세요.',
  today: '오늘',
  errors: {
    reportLimitReached: '신고를 더 보낼 수 없어요. 24시간 신고 전화로 알려 주세요.',
    diggingDateOutOfRange: '공사 시작일을 다시 골라 주세요.',
  },
};

const en: typeof ko = {
  title: 'Emergency & reports',
  stepsTitle: 'If you smell gas',
  steps: {
    closeValves: { title: 'Close the valves', detail: 'At the appliance, pipe and meter.' },
    ventilate: { title: 'Open windows and doors', detail: 'Do not use a fan.' },
    avoidSparks: { title: 'No flames, no switches', detail: 'Turn nothing electrical on or off.' },
    callOutside: { title: 'Go outside and call', detail: 'Relight nothing until it is inspected.' },
  },
  fireCall: 'Fire or injury',
  otherTitle: 'Other reports and help',
  findCentre: 'Find a service centre',
  useMyAddress: 'Use my address',
  send: 'Send the report',
  done: 'Done',
  notSent: 'Not sent. Call now.',
  gasSmell: {
    title: 'Report a smell in writing',
    notice: 'Calling is fastest. If you cannot call, fill this in from outside.',
    location: 'Where you smell gas',
    contactPhone: 'Your phone number',
    detail: 'Details (optional)',
    sentTitle: 'We have your report',
    sentMessage:
      'Wait somewhere safe for our call. If it does not come soon, call the number below.',
  },
  digging: {
    title: 'Report digging work',
    notice:
      'This does not replace the filing that the law requires with the national excavation centre (EOCS, 1644-0001).',
    location: 'Location of the work',
    contactPhone: 'Contractor’s phone number',
    detail: 'Details (optional)',
    sentTitle: 'We have your report',
    sentMessage: 'Before digging, file with the national excavation centre as well.',
    callEocs: 'Call the excavation centre',
  },
  locationHint: 'An address or a nearby building',
  startsOn: 'Start date',
  startsOnHint: 'If the work has begun, choose today.',
  today: 'Today',
  errors: {
    reportLimitReached: 'No more reports can be sent for now. Call the 24-hour line instead.',
    diggingDateOutOfRange: 'Choose the start date again.',
  },
};

export const reportsMessages = { ko, en };
