const ko = {
  title: '고객번호 관리',
  homeOf: '{{name}} 님 댁',
  limit: '고객번호는 {{maxCount}}개까지 연결할 수 있어요.',
  linkNumber: '고객번호 연결하기',
  customerNo: '고객번호',
  payerName: '납부자명',
  default: '기본 번호',
  ended: '사용 종료',
  makeDefault: '기본 번호로 정하기',
  empty: {
    title: '연결된 고객번호가 없어요',
    message: '고객번호를 연결하면 요금을 확인하고 바로 납부할 수 있어요.',
  },
  form: {
    title: '고객번호 연결',
    subtitle: '요금 고지서 맨 위에 적힌 대로 입력해 주세요.',
    customerNoHint: '숫자 10자리',
    payerNameHint: '가족 명의라면 그분의 이름',
    submit: '이 번호 연결하기',
    skip: '나중에 할게요',
    linked: '고객번호를 연결했어요.',
  },
  picture: {
    title: '도시가스 요금 고지서 (예시)',
    description: '고객번호와 납부자명은 고지서 맨 위에 있어요.',
  },
  nickname: {
    label: '별명',
    hint: '예: 우리 집, 어머니 댁',
    save: '별명 저장하기',
    saved: '별명을 저장했어요.',
  },
  remove: {
    button: '이 번호 연결 해제',
    title: '연결을 해제할까요?',
    message: '이 번호의 요금과 알림이 더 이상 보이지 않아요. 가스 공급과 자동이체는 그대로예요.',
    confirm: '해제하기',
  },
  members: {
    title: '함께 보는 사람',
    self: '{{name}} (나)',
    linkedOn: '{{date}} 연결',
    lastPaidOn: '{{date}} 마지막 납부',
    report: '모르는 사람이에요',
    reportTitle: '{{name}} 님을 신고할까요?',
    reportMessage:
      '담당자가 확인한 뒤 연결을 해제해요. 상대방에게는 누가 신고했는지 알리지 않아요.',
    reportConfirm: '신고하기',
    reported: '신고 확인 중',
  },
  errors: {
    linkMismatch: '고객번호와 납부자명이 일치하지 않아요.',
    alreadyLinked: '이미 연결한 고객번호예요.',
    linkLimitReached: '고객번호는 5개까지 연결할 수 있어요. 하나를 먼저 해제해 주세요.',
    linkBlocked: '이 번호는 연결할 수 없어요. 콜센터에 문의해 주세요.',
  },
};

const en: typeof ko = {
  title: 'Customer numbers',
  homeOf: '{{name}}’s home',
  limit: 'You can link up to {{maxCount}} numbers.',
  linkNumber: 'Link a customer number',
  customerNo: 'Customer number',
  payerName: 'Payer’s name',
  default: 'Default',
  ended: 'Service ended',
  makeDefault: 'Make this the default',
  empty: {
    title: 'No customer number yet',
    message: 'Link your customer number to see and pay your bills.',
  },
  form: {
    title: 'Link customer number',
    subtitle: 'Copy these from the top of your paper bill.',
    customerNoHint: '10 digits',
    payerNameHint: 'The name on the bill, even if it is not yours',
    submit: 'Link this number',
    skip: 'Skip for now',
    linked: 'Customer number linked.',
  },
  picture: {
    title: 'Gas bill (example)',
    description: 'The customer number and the name are at the top of the bill.',
  },
  nickname: {
    label: 'Nickname',
    hint: 'For example: Home, Mum’s flat',
    save: 'Save nickname',
    saved: 'Nickname saved.',
  },
  remove: {
    button: 'Remove this number',
    title: 'Remove this number?',
    message: 'You will no longer see its bills or reminders. Gas supply and auto-debit carry on.',
    confirm: 'Remove',
  },
  members: {
    title: 'Who is linked',
    self: '{{name}} (you)',
    linkedOn: 'Linked {{date}}',
    lastPaidOn: 'Last paid {{date}}',
    report: 'I don’t know this person',
    reportTitle: 'Report {{name}}?',
    reportMessage:
      'Our staff will check and remove the link. The person is not told who reported it.',
    reportConfirm: 'Report',
    reported: 'Reported',
  },
  errors: {
    linkMismatch: 'Customer number and name do not match.',
    alreadyLinked: 'You have already linked this number.',
    linkLimitReached: 'You can link up to 5 numbers. Remove one first.',
    linkBlocked: 'This number cannot be linked. Please contact the call centre.',
  },
};

export const linksMessages = { ko, en };
