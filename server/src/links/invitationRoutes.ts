import {
  createdInvitationSchema,
  createPageSchema,
  invitationInputSchema,
  invitationSchema,
  linkSchema,
  redemptionSchema,
  type Invitation,
} from '@rowrose/contract';
import { queryRows } from '../db/pool.ts';
import { registerDeleteRoute } from '../http/deleteRoute.ts';
import { createSinglePage } from '../http/pagination.ts';
import { createRateLimitHook, refundRateLimit } from '../http/rateLimits.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { createInvitation, redeemInvitation } from './invitations.ts';

export function registerInvitationRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.get('/invitations', {
    schema: { response: { 200: createPageSchema(invitationSchema) } },
    handler: async ({ user }) =>
      createSinglePage(
        await queryRows<Invitation>(
          db,
          'SELECT * FROM invitations WHERE grower_id = $1 AND expires_at > now() ORDER BY expires_at DESC',
          [user.id],
        ),
      ),
  });

  router.post('/invitations', {
    config: { requiredRole: 'grower' },
    schema: { body: invitationInputSchema, response: { 201: createdInvitationSchema } },
    handler: ({ body, user }, reply) => {
      reply.status(201);
      return createInvitation(db, user.id, body);
    },
  });

  router.post('/invitations/redeem', {
    schema: { body: redemptionSchema, response: { 200: linkSchema } },
    preHandler: createRateLimitHook(router, 'invitationGuesses'),
    handler: async (request) => {
      const link = await redeemInvitation(services, request.user, request.body.code);
      // Only wrong codes count, so that an organisation can enrol all its members in one sitting.
      await refundRateLimit(db, 'invitationGuesses', request);
      return link;
    },
  });

  registerDeleteRoute(router, db, {
    url: '/invitations/:id',
    requiredRole: 'grower',
    recordName: 'invitation',
    sql: 'DELETE FROM invitations WHERE grower_id = $1 AND id = $2',
  });
}
