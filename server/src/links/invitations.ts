import {
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  type CreatedInvitation,
  type Invitation,
  type Link,
  type User,
} from '@rowrose/contract';
import { enforceQuota } from '../access/quotas.ts';
import { generateCode, hashSecret } from '../auth/secrets.ts';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  runInTransaction,
  type Queryable,
} from '../db/pool.ts';
import { createNotFoundError, createValidationError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { listLinks } from './linkRoutes.ts';

const INVITATION_LIFETIME = '7 days';

const WRONG_ROLE_MESSAGES = {
  technician: 'This code is for a technician’s account.',
  org_manager: 'This code is for an organisation’s account.',
};

export async function createInvitation(
  db: Queryable,
  growerId: string,
  { role, vineyard_ids }: Pick<Invitation, 'role' | 'vineyard_ids'>,
): Promise<CreatedInvitation> {
  await enforceQuota(db, 'invitations', growerId);
  if (vineyard_ids) {
    const owned = await queryRows(
      db,
      'SELECT vineyard_id FROM list_permitted_vineyards($1) WHERE vineyard_id = ANY ($2)',
      [growerId, vineyard_ids],
    );
    if (owned.length < vineyard_ids.length) throw createNotFoundError('vineyard');
  }
  const code = generateCode(INVITATION_CODE_ALPHABET, INVITATION_CODE_LENGTH);
  const invitation = await queryRow<Invitation>(
    db,
    `INSERT INTO invitations (grower_id, role, vineyard_ids, code_hash, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5::interval) RETURNING *`,
    [growerId, role, vineyard_ids, hashSecret(code), INVITATION_LIFETIME],
  );
  const groupLength = INVITATION_CODE_LENGTH / 2;
  return { ...invitation, code: `${code.slice(0, groupLength)}-${code.slice(groupLength)}` };
}

/** Consumes the code and links `user` to its grower. A second code from the same grower widens the link. */
export function redeemInvitation({ db, clock }: Services, user: User, code: string): Promise<Link> {
  return runInTransaction(db, async (client) => {
    const invitation = await queryOptionalRow<Invitation & { grower_id: string }>(
      client,
      'DELETE FROM invitations WHERE code_hash = $1 AND expires_at > now() RETURNING *',
      [hashSecret(code)],
    );
    if (!invitation)
      throw createValidationError({
        code: 'This code is wrong, used or expired. Ask the grower for a new one.',
      });
    if (invitation.role !== user.role)
      throw createValidationError({ code: WRONG_ROLE_MESSAGES[invitation.role] });
    await client.query(
      `INSERT INTO links (grower_id, user_id, role, vineyard_ids, granted_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (user_id, grower_id) DO UPDATE
       SET vineyard_ids = CASE WHEN links.vineyard_ids IS NOT NULL AND excluded.vineyard_ids IS NOT NULL
                               THEN links.vineyard_ids || excluded.vineyard_ids END`,
      [
        invitation.grower_id,
        user.id,
        invitation.role,
        invitation.vineyard_ids,
        new Date(clock.getNowMs()),
      ],
    );
    const [link] = await listLinks(client, user.id, invitation.grower_id);
    return link;
  });
}
