import type { Article, TermsKind } from '@city-gas/rules/notices';

/** Invented for the sample supplier. They are not legal text. */
export const sampleTerms: Record<TermsKind, Article> = {
  service: {
    title: '서비스 이용약관',
    body: `제1조 (목적)
이 약관은 온누리도시가스(이하 "회사")가 앱으로 제공하는 요금 조회·납부, 자가검침, 방문 예약 등의 이용 조건을 정합니다.

제2조 (회원가입)
만 14세 이상이면 휴대전화 인증을 거쳐 가입할 수 있습니다. 홈페이지 회원은 같은 아이디로 이용할 수 있습니다.

제3조 (고객번호 연결)
회원은 본인 또는 납부자의 허락을 받은 고객번호를 5개까지 연결할 수 있습니다. 같은 고객번호를 연결한 회원은 요금, 납부, 검침, 예약 내역을 함께 봅니다.

제4조 (요금)
납부할 금액은 회사가 고지한 금액입니다. 앱이 보여 주는 예상 요금은 참고용입니다.

제5조 (탈퇴)
회원은 앱에서 탈퇴할 수 있습니다. 탈퇴해도 가스 사용 계약과 미납 요금은 그대로 남습니다.`,
    titleEn: 'Terms of service',
    bodyEn: `Article 1 (Purpose)
These terms govern the app in which Onnuri City Gas ("we") offers bills, payment, self-reading and visit booking.

Article 2 (Signing up)
Anyone aged 14 or older can sign up after verifying a mobile number. Website members use their existing ID.

Article 3 (Customer numbers)
You may link up to five customer numbers that are yours or whose payer has agreed. Members who link the same number share its bills, payments, readings and bookings.

Article 4 (Charges)
The amount to pay is the one that we bill. Estimates in the app are only a guide.

Article 5 (Leaving)
You can delete your account in the app. Your gas contract and any unpaid bills remain.`,
  },
  privacy: {
    title: '개인정보 수집·이용 동의',
    body: `1. 수집하는 정보
이름, 휴대전화번호, 아이디, 비밀번호, 연결한 고객번호, 알림을 받을 기기 정보

2. 이용 목적
본인 확인, 요금 조회와 납부, 신청 처리, 납부·검침·방문 알림

3. 보유 기간
탈퇴하면 바로 삭제합니다. 다만 법령에 따라 계약과 결제 기록은 5년, 민원 처리 기록은 3년 동안 보관합니다.

4. 동의를 거부할 권리
동의하지 않을 수 있으며, 이 경우 회원가입을 할 수 없습니다. 가스 냄새 신고와 고객센터 찾기는 가입하지 않아도 이용할 수 있습니다.`,
    titleEn: 'Consent to the use of personal data',
    bodyEn: `1. What we collect
Your name, mobile number, ID, password, linked customer numbers, and the devices that receive notifications.

2. Why
To identify you, show and collect bills, handle requests, and send reminders.

3. For how long
Until you delete your account. By law we keep contract and payment records for five years, and complaints for three.

4. Your right to refuse
You may refuse, in which case you cannot sign up. Gas smell reports and the service centre finder need no account.`,
  },
  autoDebit: {
    title: '자동이체 약관',
    body: `제1조 (출금 동의)
신청인은 예금주 본인이거나 예금주의 동의를 받았으며, 가스요금을 지정한 계좌에서 출금하는 데 동의합니다.

제2조 (출금일)
요금은 납부 마감일에 출금합니다. 마감일이 휴일이면 다음 영업일에 출금합니다.

제3조 (잔액 부족)
요금의 전부 또는 일부가 출금되지 않으면 남은 금액은 직접 납부해야 합니다.

제4조 (정보 제공)
회사는 계좌 등록과 출금을 위해 예금주 이름, 생년월일, 계좌번호를 해당 금융기관에 제공하며, 해지 후 5년 동안 보관합니다.

제5조 (해지)
앱이나 콜센터에서 해지할 수 있습니다. 이미 은행에 출금을 요청한 요금은 해지한 뒤에도 출금될 수 있습니다.`,
    titleEn: 'Auto-debit terms',
    bodyEn: `Article 1 (Consent)
You are the account holder or have their consent, and you agree to gas bills being debited from the account.

Article 2 (Date)
A bill is debited on its due date, or on the next business day if that is a holiday.

Article 3 (Insufficient funds)
If all or part of a bill cannot be debited, you must pay the rest yourself.

Article 4 (Disclosure)
We give the holder's name, date of birth and account number to the bank, and keep them for five years after cancellation.

Article 5 (Cancelling)
You can cancel in the app or through the call centre. A debit that is already with the bank may still be taken.`,
  },
};
