-- Reminders find bills by contract, so only scheduled debits are still looked up by due date.
drop index bills_owed;
create index bills_scheduled on bills (due_date, id) where is_debit_scheduled and paid_krw < amount_krw;
