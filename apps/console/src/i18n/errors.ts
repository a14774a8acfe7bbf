import { useTranslate } from 'react-admin';
import { isRefusal } from '../api/client.ts';
import type { ErrorMessages } from '../feature.ts';

export const generalErrorMessages: ErrorMessages = {
  invalidRequest: { ko: '요청 형식이 올바르지 않습니다.', en: 'The request is malformed.' },
  unauthenticated: { ko: '다시 로그인해 주세요.', en: 'Please sign in again.' },
  forbidden: { ko: '이 작업을 할 권한이 없습니다.', en: 'Your role does not allow this.' },
  notFound: { ko: '해당 항목을 찾을 수 없습니다.', en: 'The item was not found.' },
  requestInProgress: {
    ko: '아직 처리 중입니다. 잠시 후 다시 확인해 주세요.',
    en: 'This is still being processed. Check again shortly.',
  },
  versionConflict: {
    ko: '다른 사람이 먼저 처리하거나 변경해서 저장하지 않았습니다. 최신 내용을 확인해 주세요.',
    en: 'Someone else decided or changed this first, so nothing was saved. Check its current state.',
  },
  transitionNotAllowed: {
    ko: '현재 상태에서는 할 수 없는 처리입니다. 최신 내용을 확인해 주세요.',
    en: 'The item’s current state does not allow this. Check its current state.',
  },
  bodyTooLarge: { ko: '보낼 수 있는 크기를 넘었습니다.', en: 'This is too large to send.' },
  invalidValue: { ko: '입력한 값을 확인해 주세요.', en: 'Check this value.' },
  required: { ko: '필수 항목입니다.', en: 'Required' },
  textTooLong: {
    ko: '%{maxLength}자 이내로 입력해 주세요.',
    en: 'Use at most %{maxLength} characters.',
  },
  customerNoInvalid: {
    ko: '고객번호는 숫자 10자리입니다.',
    en: 'A customer number has 10 digits.',
  },
  mobilePhoneInvalid: { ko: '휴대전화 번호를 확인해 주세요.', en: 'Enter a Korean mobile number.' },
  phoneInvalid: { ko: '전화번호를 확인해 주세요.', en: 'Enter a Korean phone number.' },
  contractEnded: { ko: '종료된 계약입니다.', en: 'The contract has ended.' },
  rateLimited: {
    ko: '시도 횟수가 너무 많습니다. %{retryAfterSeconds}초 후에 다시 시도해 주세요.',
    en: 'Too many attempts. Try again in %{retryAfterSeconds} seconds.',
  },
  serviceUnavailable: {
    ko: '요청에 실패했습니다. 다시 시도해 주세요.',
    en: 'Request failed, please try again.',
  },
};

export function useErrorTranslator(): (error: unknown) => string {
  const translate = useTranslate();
  return (error) =>
    isRefusal(error)
      ? translate(`errors.${error.code}`, { ...error.values, _: error.message })
      : translate('errors.serviceUnavailable');
}
