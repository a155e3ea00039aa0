import { executeSql, queryOptionalRow, type Transaction } from '../core/database';
import { removeNeighbourhoods } from '../search/lexicon/cityField';

/** Replaces a neighbourhood in a minor's city field with its city, because strangers can read the field. */
export async function generalizeMinorCity(tx: Transaction, userId: string): Promise<void> {
  const minor = await queryOptionalRow<{ city: string }>(
    tx,
    'SELECT city FROM users WHERE id = $1 AND city IS NOT NULL AND is_minor(dob)',
    [userId],
  );
  if (minor)
    await executeSql(tx, 'UPDATE users SET city = $2 WHERE id = $1', [
      userId,
      removeNeighbourhoods(minor.city),
    ]);
}
