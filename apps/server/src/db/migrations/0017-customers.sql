-- The form in which staff search names: without case, spaces or hyphens.
create function get_name_key(name text) returns text language sql immutable parallel safe
  return lower(translate(normalize(name, nfkc), ' -', ''));

-- The C collation lets one B-tree serve both the prefix match and the order of the pages.
create index contracts_by_name on contracts ((get_name_key(payer_name) collate "C"), id);
