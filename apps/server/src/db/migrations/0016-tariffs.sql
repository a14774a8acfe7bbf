-- A tariff applies from its date until the next one's. Amounts exclude VAT.
create table tariffs (
  id uuid primary key default gen_random_uuid(),
  effective_on date not null constraint one_tariff_per_date unique,
  base_fee_krw integer not null check (base_fee_krw >= 0),
  cooking_band_mj integer not null check (cooking_band_mj >= 0),
  cooking_rate_krw_per_mj numeric not null check (cooking_rate_krw_per_mj > 0),
  heating_rate_krw_per_mj numeric not null check (heating_rate_krw_per_mj > 0),
  default_correction_factor numeric not null check (default_correction_factor > 0),
  default_heat_value numeric not null check (default_heat_value > 0),
  version integer not null default 1
);
