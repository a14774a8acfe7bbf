const ko = {
  title: '자동이체',
  requestedOn: '신청일',
  reason: '반려 사유',
  apply: '자동이체 신청하기',
  intro: {
    title: '매달 챙기지 않아도 돼요',
    message: '계좌를 한 번 등록하면 요금이 알아서 납부돼요.',
    account: { title: '계좌만 있으면 돼요', detail: '계좌번호와 예금주 생년월일을 준비해 주세요.' },
    approval: { title: '등록에 이틀쯤 걸려요', detail: '은행 확인이 끝나면 알려 드려요.' },
    debit: { title: '납부 마감일에 나가요', detail: '청구서는 지금처럼 미리 볼 수 있어요.' },
    cancellation: { title: '해지도 앱에서 해요', detail: '등록된 뒤에는 언제든 그만둘 수 있어요.' },
  },
  states: {
    applied: {
      title: '신청이 접수됐어요',
      message:
        '은행 확인에 영업일로 이틀쯤 걸려요. 등록되면 알려 드릴게요. 그 전에 마감되는 요금은 직접 납부해 주세요.',
    },
    active: {
      title: '자동이체 이용 중이에요',
      message: '납부 마감일에 아래 계좌에서 나가요. 밀린 요금은 직접 납부해 주세요.',
    },
    rejected: { title: '신청이 반려됐어요', message: '계좌 정보를 확인하고 다시 신청해 주세요.' },
    cancelled: {
      title: '자동이체가 해지됐어요',
      message: '앞으로 나오는 요금은 직접 납부해 주세요.',
    },
  },
  form: {
    title: '자동이체 신청',
    birthDate: '예금주 생년월일',
    birthDateHint: '숫자 8자리 (예: 19540315)',
    consent: '약관을 읽었고, 이 계좌에서 출금하는 데 동의해요.',
    submit: '이 계좌로 신청하기',
  },
  cancel: {
    button: '자동이체 해지',
    title: '자동이체를 해지할까요?',
    message: '앞으로는 요금을 직접 납부해야 해요. 이미 은행에 요청한 요금은 출금될 수 있어요.',
    confirm: '해지하기',
  },
  errors: {
    autoDebitExists: '이 고객번호는 이미 자동이체를 신청했어요.',
    autoDebitNotActive: '이용 중인 자동이체만 해지할 수 있어요.',
    accountNoInvalid: '계좌번호를 숫자 10~16자리로 입력해 주세요.',
    birthDateInvalid: '생년월일을 19540315처럼 8자리로 입력해 주세요.',
  },
};

const en: typeof ko = {
  title: 'Auto-debit',
  requestedOn: 'Applied on',
  reason: 'Reason',
  apply: 'Apply for auto-debit',
  intro: {
    title: 'Never miss a due date',
    message: 'Register a bank account once, and your bills are paid for you.',
    account: {
      title: 'All you need is an account',
      detail: 'Have its number and the holder’s date of birth ready.',
    },
    approval: {
      title: 'Ready in about two working days',
      detail: 'We tell you when the bank has confirmed it.',
    },
    debit: { title: 'Paid on the due date', detail: 'You still see each bill beforehand.' },
    cancellation: {
      title: 'Stop it in the app',
      detail: 'Once it is active, you can stop at any time.',
    },
  },
  states: {
    applied: {
      title: 'Application received',
      message:
        'The bank takes about two working days, and we will tell you the result. Please pay any bill that is due before then.',
    },
    active: {
      title: 'Auto-debit is active',
      message:
        'Bills are debited from this account on their due date. Please pay any overdue bill yourself.',
    },
    rejected: {
      title: 'Application rejected',
      message: 'Please check the account details and apply again.',
    },
    cancelled: {
      title: 'Auto-debit is cancelled',
      message: 'Please pay your next bills yourself.',
    },
  },
  form: {
    title: 'Apply for auto-debit',
    birthDate: 'Holder’s date of birth',
    birthDateHint: 'Year, month and day, such as 19540315',
    consent: 'I have read them, and agree to debits from this account.',
    submit: 'Apply with this account',
  },
  cancel: {
    button: 'Cancel auto-debit',
    title: 'Cancel auto-debit?',
    message:
      'You will have to pay each bill yourself. A debit that is already with the bank may still be taken.',
    confirm: 'Yes, cancel it',
  },
  errors: {
    autoDebitExists: 'This customer number already has an auto-debit.',
    autoDebitNotActive: 'Only an active auto-debit can be cancelled.',
    accountNoInvalid: 'Enter the 10 to 16 digits of the account number.',
    birthDateInvalid: 'Enter the date as 8 digits, such as 19540315.',
  },
};

export const autoDebitMessages = { ko, en };
