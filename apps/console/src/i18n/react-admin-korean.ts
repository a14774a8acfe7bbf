/** Korean for the react-admin components that the console uses. */
export const koreanMessages = {
  ra: {
    action: {
      add: '추가',
      back: '뒤로',
      cancel: '취소',
      clear_array_input: '모두 지우기',
      clear_input_value: '지우기',
      close: '닫기',
      confirm: '확인',
      move_down: '아래로',
      move_up: '위로',
      refresh: '새로 고침',
      remove: '삭제',
      remove_filter: '조건 지우기',
      toggle_theme: '밝은 화면과 어두운 화면 전환',
    },
    auth: { auth_check_error: '로그인해 주세요.' },
    input: {
      password: { toggle_hidden: '비밀번호 보기', toggle_visible: '비밀번호 숨기기' },
    },
    message: {
      clear_array_input: '목록을 모두 지우시겠습니까?',
      error: '화면에 오류가 생겼습니다. 새로 고침한 뒤 다시 시도해 주세요.',
      invalid_form: '입력한 내용을 확인해 주세요.',
      loading: '잠시만 기다려 주세요',
      unsaved_changes: '저장하지 않은 내용이 있습니다. 나가시겠습니까?',
    },
    navigation: { skip_nav: '본문으로 건너뛰기' },
    notification: {
      http_error: '서버에 연결하지 못했습니다.',
      logged_out: '로그인이 만료되었습니다. 다시 로그인해 주세요.',
    },
    page: {
      error: '문제가 생겼습니다',
      loading: '불러오는 중',
    },
    validation: {
      maxLength: '%{max}자 이내로 입력해 주세요.',
      maxValue: '%{max} 이하로 입력해 주세요.',
      minValue: '%{min} 이상으로 입력해 주세요.',
      required: '필수 항목입니다.',
    },
  },
};
