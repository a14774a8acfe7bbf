const ko = {
  title: '회원 탈퇴',
  deleted: {
    title: '바로 지워져요',
    detail: '이름, 휴대폰 번호, 앱 아이디, 고객번호 연결, 알림 설정',
  },
  retained: { title: '법에 따라 보관해요', detail: '납부·계약 기록은 5년, 신청·민원 기록은 3년' },
  unchanged: { title: '그대로예요', detail: '가스 공급, 내지 않은 요금, 홈페이지 계정' },
  mandateContinues: '탈퇴해도 자동이체는 계속돼요. 멈추려면 먼저 해지해 주세요.',
  openAutoDebit: '자동이체 보기',
  requestContinues: '처리 중인 신청이 있어요. 탈퇴하면 답변을 볼 수 없어요.',
  password: '비밀번호',
  passwordHint: '본인이 맞는지 확인할게요.',
  submit: '탈퇴하기',
  confirm: {
    title: '정말 탈퇴할까요?',
    message: '탈퇴하면 되돌릴 수 없어요.',
    label: '네, 탈퇴할게요',
  },
  done: '탈퇴를 마쳤어요. 그동안 이용해 주셔서 감사해요.',
  blocked: '지금은 탈퇴할 수 없어요',
  blockerActions: {
    deletionBlockedByPayment: '납부 내역 보기',
    deletionBlockedByVisit: '방문 예약 보기',
  },
  errors: {
    deletionBlockedByPayment: '진행 중인 납부가 있어요. 마치거나 취소한 뒤에 탈퇴할 수 있어요.',
    deletionBlockedByVisit: '예약한 방문이 있어요. 취소하거나 방문이 끝난 뒤에 탈퇴할 수 있어요.',
  },
};

const en: typeof ko = {
  title: 'Delete account',
  deleted: {
    title: 'Deleted at once',
    detail: 'Your name, mobile number, app ID, linked numbers and notification settings',
  },
  retained: {
    title: 'Kept by law',
    detail: 'Payment and contract records for 5 years, requests and complaints for 3',
  },
  unchanged: { title: 'Unchanged', detail: 'Your gas supply, unpaid bills and website account' },
  mandateContinues: 'Auto-debit continues without your account. To stop it, cancel it first.',
  openAutoDebit: 'Open Auto-debit',
  requestContinues: 'A request is still open. You will not be able to read the reply.',
  password: 'Password',
  passwordHint: 'To check that it is you.',
  submit: 'Delete my account',
  confirm: {
    title: 'Delete your account?',
    message: 'This cannot be undone.',
    label: 'Yes, delete it',
  },
  done: 'Your account has been deleted.',
  blocked: 'Your account cannot be deleted yet',
  blockerActions: {
    deletionBlockedByPayment: 'Open my payments',
    deletionBlockedByVisit: 'Open my visits',
  },
  errors: {
    deletionBlockedByPayment: 'A payment is under way. Finish or cancel it first.',
    deletionBlockedByVisit: 'You have booked a visit. Cancel it, or wait until it is done.',
  },
};

export const accountDeletionMessages = { ko, en };
