import { defineMessages } from '../../i18n/messages.ts';

export const credentialMessages = defineMessages({
  ko: {
    signInTitle: '직원 로그인',
    signIn: '로그인',
    signInHelp: '비밀번호를 잊었거나 휴대전화를 바꿨다면 관리자에게 로그인 초기화를 요청해 주세요.',
    loginId: '아이디',
    password: '비밀번호',
    code: '인증 코드',
    codeHint: '인증 앱에 표시된 숫자 6자리',
  },
  en: {
    signInTitle: 'Staff sign-in',
    signIn: 'Sign in',
    signInHelp:
      'If you forgot your password or changed your phone, ask an administrator to reset your sign-in.',
    loginId: 'ID',
    password: 'Password',
    code: 'Authenticator code',
    codeHint: 'The 6 digits that your authenticator app shows',
  },
});
