import type { OperationContext } from '../../http/route-context.ts';

export function selectActiveContracts({ db, today }: OperationContext) {
  return db
    .selectFrom('contracts')
    .where('contracts.startsOn', '<=', today)
    .where((expression) =>
      expression('contracts.endsOn', 'is', null).or('contracts.endsOn', '>=', today),
    );
}
