const ko = {
  saveBill: '청구서 PDF 저장·공유',
  saveReceipt: '영수증 PDF 저장·공유',
  certificates: {
    title: '납부확인서',
    description: '한 해 동안 내신 요금을 모두 적은 서류예요. 은행 납부와 자동이체도 들어 있어요.',
    total: '{{year}}년에 내신 금액',
    save: '{{year}}년 PDF 저장·공유',
    emptyTitle: '아직 납부 기록이 없어요',
    emptyMessage: '요금을 내시면 여기에서 납부확인서를 받을 수 있어요.',
  },
  fileNames: {
    bill: '가스요금-청구서-{{period}}',
    receipt: '가스요금-영수증-{{receiptNo}}',
    certificate: '가스요금-납부확인서-{{year}}',
  },
  errors: {
    paymentNotApproved: '납부가 끝난 뒤에 영수증을 받을 수 있어요.',
    noPaymentsInYear: '그해에는 납부 기록이 없어요.',
  },
};

const en: typeof ko = {
  saveBill: 'Save or share the bill (PDF)',
  saveReceipt: 'Save or share the receipt (PDF)',
  certificates: {
    title: 'Payment certificates',
    description:
      'A certificate lists all that was paid in one year, including at a bank and by auto-debit.',
    total: 'Paid in {{year}}',
    save: 'Save or share {{year}} (PDF)',
    emptyTitle: 'Nothing has been paid yet',
    emptyMessage: 'Once a bill is paid, you can get a certificate here.',
  },
  fileNames: {
    bill: 'gas-bill-{{period}}',
    receipt: 'gas-receipt-{{receiptNo}}',
    certificate: 'gas-payment-certificate-{{year}}',
  },
  errors: {
    paymentNotApproved: 'A receipt is available once the payment has gone through.',
    noPaymentsInYear: 'Nothing was paid in that year.',
  },
};

export const papersMessages = { ko, en };
