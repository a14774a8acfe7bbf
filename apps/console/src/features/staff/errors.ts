import type { ErrorMessages } from '../../feature.ts';

export const errors: ErrorMessages = {
  staffCredentialsIncorrect: {
    ko: '아이디, 비밀번호 또는 인증 코드가 맞지 않습니다.',
    en: 'The ID, password or code is incorrect.',
  },
  staffLoginIdTaken: {
    ko: '이미 다른 직원이 쓰는 아이디입니다.',
    en: 'Another staff member has this ID.',
  },
  lastAdmin: {
    ko: '로그인할 수 있는 마지막 관리자입니다. 다른 관리자를 먼저 등록해 주세요.',
    en: 'This is the last admin who can sign in. Set up another admin first.',
  },
  totpCodeIncorrect: {
    ko: '인증 코드가 맞지 않습니다. 휴대전화의 시각이 정확한지 확인해 주세요.',
    en: 'The code is incorrect. Check that your phone’s clock is right.',
  },
  totpCodeUsed: {
    ko: '이미 사용한 코드입니다. 인증 앱에 다음 코드가 나오면 입력해 주세요.',
    en: 'This code was already used. Enter the next one that your app shows.',
  },
  setupTokenInvalid: {
    ko: '만료되었거나 이미 사용한 링크입니다. 관리자에게 새 링크를 요청해 주세요.',
    en: 'This link has expired or was already used. Ask an administrator for a new one.',
  },
  codeMalformed: { ko: '인증 코드는 숫자 6자리입니다.', en: 'The code has 6 digits.' },
  loginIdInvalid: {
    ko: '영문, 숫자, 마침표, 하이픈, 밑줄로 4~20자를 입력해 주세요.',
    en: 'Use 4 to 20 Latin letters, digits, dots, hyphens or underscores.',
  },
  passwordIncorrect: {
    ko: '현재 비밀번호가 맞지 않습니다.',
    en: 'The current password is incorrect.',
  },
  passwordTooShort: {
    ko: '%{minLength}자 이상 입력해 주세요.',
    en: 'Use at least %{minLength} characters.',
  },
  passwordTooCommon: {
    ko: '짐작하기 쉬운 비밀번호입니다. 다른 것으로 정해 주세요.',
    en: 'This password is easy to guess. Choose another.',
  },
};
