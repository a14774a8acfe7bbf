import { sampleAccounts } from '../../dev/sample-data/households.ts';
import { newAccount, receiveCode } from '../support/accounts.ts';
import {
  fillField,
  launchApp,
  openPath,
  pressControl,
  type ScreenState,
  type Step,
  waitForError,
  waitForMessage,
  waitForSheet,
} from './steps.ts';

const recoveredAccount = sampleAccounts.find(({ loginId }) => loginId === 'credit');
const NEW_PHONE = '01000005678';

function requestCode(phone: string): Step[] {
  return [
    fillField('accounts:phone', phone),
    pressControl('accounts:code.send'),
    waitForMessage('accounts:code.remainingTime'),
  ];
}

function confirmCode(phone: string): Step[] {
  return [
    async (context) =>
      fillField('accounts:code.label', await receiveCode(context.server, phone))(context),
    pressControl('accounts:code.confirm'),
  ];
}

export const accountStates: ScreenState[] = [
  ['sign in', '/sign-in', launchApp()],
  [
    'sign in, refused',
    '/sign-in',
    fillField('accounts:loginId', 'family'),
    fillField('accounts:password', 'incorrect'),
    pressControl('accounts:signIn.title'),
    waitForError,
  ],
  ['recovery, phone', '/find-account', pressControl('accounts:recovery.title')],
  ['recovery, code', '/find-account', ...requestCode(recoveredAccount.phone)],
  [
    'recovery, name',
    '/find-account',
    ...confirmCode(recoveredAccount.phone),
    fillField('accounts:name', recoveredAccount.name),
  ],
  [
    'recovery, found',
    '/find-account',
    pressControl('accounts:recovery.find'),
    waitForMessage('accounts:recovery.reset'),
  ],
  ['recovery, new password', '/find-account', pressControl('accounts:recovery.reset')],
  ['sign up, consent', '/sign-up', openPath('/sign-in'), pressControl('accounts:signUp.title')],
  ['sign up, consent missing', '/sign-up', pressControl('accounts:signUp.agree'), waitForError],
  [
    'sign up, credentials',
    '/sign-up',
    pressControl('accounts:signUp.agreeToAll', 'checkbox'),
    pressControl('accounts:signUp.agree'),
    ...requestCode(newAccount.phone),
    ...confirmCode(newAccount.phone),
    fillField('accounts:name', newAccount.name),
    fillField('accounts:loginId', newAccount.loginId),
    fillField('accounts:password', newAccount.password),
  ],
  [
    'new link',
    '/links/new',
    pressControl('accounts:signUp.submit'),
    waitForMessage('links:form.skip'),
  ],
  [
    'new link, mismatch',
    '/links/new',
    fillField('links:customerNo', '2000000010'),
    fillField('links:payerName', '김철수'),
    pressControl('links:form.submit'),
    waitForError,
  ],
  ['discard question', '/links/new', pressControl('general:back'), waitForSheet],
  ['home, no link', '/', pressControl('general:discard.confirm')],
  ['bills, no link', '/bills', openPath('/bills')],
  ['menu', '/menu', openPath('/menu')],
  ['notifications', '/notifications', openPath('/notifications')],
  ['account', '/account', openPath('/account')],
  ['change password', '/account/password', openPath('/account/password')],
  [
    'change phone',
    '/account/phone',
    openPath('/account/phone'),
    ...requestCode(NEW_PHONE),
    ...confirmCode(NEW_PHONE),
    waitForMessage('accounts:changePhone.submit'),
  ],
  ['delete account', '/delete-account', openPath('/delete-account')],
  [
    'delete account, question',
    '/delete-account',
    fillField('accountDeletion:password', newAccount.password),
    pressControl('accountDeletion:submit'),
    waitForSheet,
  ],
];
