-- The bill imports whose reminders have been scheduled.
create table announced_imports (
  import_id integer primary key references imports on delete cascade
);
