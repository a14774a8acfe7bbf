import { accountDeletionMessages } from '../features/account-deletion/messages';
import { accountsMessages } from '../features/accounts/messages';
import { autoDebitMessages } from '../features/auto-debit/messages';
import { billsMessages } from '../features/bills/messages';
import { centresMessages } from '../features/centres/messages';
import { filesMessages } from '../features/files/messages';
import { homeMessages } from '../features/home/messages';
import { insightsMessages } from '../features/insights/messages';
import { linksMessages } from '../features/links/messages';
import { movingMessages } from '../features/moving/messages';
import { noticesMessages } from '../features/notices/messages';
import { papersMessages } from '../features/papers/messages';
import { payMessages } from '../features/pay/messages';
import { readingsMessages } from '../features/readings/messages';
import { remindersMessages } from '../features/reminders/messages';
import { reportsMessages } from '../features/reports/messages';
import { requestsMessages } from '../features/requests/messages';
import { systemMessages } from '../features/system/messages';
import { visitsMessages } from '../features/visits/messages';
import { generalMessages } from './general-messages';

/** One i18next namespace for each feature. */
export const catalogs = {
  general: generalMessages,
  accountDeletion: accountDeletionMessages,
  accounts: accountsMessages,
  autoDebit: autoDebitMessages,
  bills: billsMessages,
  centres: centresMessages,
  files: filesMessages,
  home: homeMessages,
  insights: insightsMessages,
  links: linksMessages,
  moving: movingMessages,
  notices: noticesMessages,
  papers: papersMessages,
  pay: payMessages,
  readings: readingsMessages,
  reminders: remindersMessages,
  reports: reportsMessages,
  requests: requestsMessages,
  system: systemMessages,
  visits: visitsMessages,
};
