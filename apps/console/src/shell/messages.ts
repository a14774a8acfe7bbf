import { defineMessages } from '../i18n/messages.ts';

export const messages = defineMessages({
  ko: {
    productName: '도시가스 업무 콘솔',
    menu: '메뉴',
    menuGroups: {
      safety: '안전',
      dispatch: '방문',
      billing: '요금',
      data: '자료',
      settings: '서비스 관리',
      access: '계정과 보안',
    },
    changePassword: '비밀번호 변경',
    signOut: '로그아웃',
    notFound: '없는 화면입니다',
    notFoundHint: '주소를 확인하거나 메뉴에서 화면을 골라 주세요.',
    accessDenied: '권한이 없는 화면입니다',
    accessDeniedHint: '이 화면이 필요하면 관리자에게 역할 변경을 요청해 주세요.',
  },
  en: {
    productName: 'City Gas Console',
    menu: 'Menu',
    menuGroups: {
      safety: 'Safety',
      dispatch: 'Dispatch',
      billing: 'Billing',
      data: 'Data',
      settings: 'Service settings',
      access: 'Access',
    },
    changePassword: 'Change password',
    signOut: 'Sign out',
    notFound: 'There is no such page',
    notFoundHint: 'Check the address, or choose a page from the menu.',
    accessDenied: 'Your role does not include this page',
    accessDeniedHint: 'If you need it, ask an administrator to change your role.',
  },
});
