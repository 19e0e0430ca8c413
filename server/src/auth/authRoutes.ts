import {
  ApiError,
  codeRequestSchema,
  roleRequestSchema,
  sessionRequestSchema,
  sessionSchema,
  userSchema,
  type User,
} from '@rowrose/contract';
import { queryOptionalRow } from '../db/pool.ts';
import { createRateLimitHook } from '../http/rateLimits.ts';
import { NO_CONTENT_RESPONSE, type Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { createSession } from './sessions.ts';
import { CODE_LIFETIME_MINUTES, consumeSignInCode, createSignInCode } from './signInCodes.ts';

const INVALID_CODE_MESSAGE = 'This code is wrong or has expired. Check it, or ask for a new one.';

async function sendSignInCode({ db, mail, logger }: Services, email: string): Promise<void> {
  const code = await createSignInCode(db, email);
  try {
    await mail.sendMail({
      to: email,
      subject: 'Your Rowrose sign-in code',
      text: `Your Rowrose sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes.\nIf you did not ask for it, you can ignore this e-mail.\n`,
    });
  } catch (error) {
    logger.error(error, 'Sending a sign-in code failed');
    throw new ApiError(
      503,
      'We could not send the e-mail. Check the address, and try again in a minute.',
    );
  }
}

export function registerAuthRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.post('/auth/code', {
    config: { isPublic: true },
    schema: { body: codeRequestSchema, response: NO_CONTENT_RESPONSE },
    preHandler: [
      createRateLimitHook(router, 'codeRequestsPerIp'),
      createRateLimitHook(router, 'codeRequestsPerEmail'),
      createRateLimitHook(router, 'dailyCodeRequestsPerEmail'),
    ],
    handler: async ({ body }, reply) => {
      await sendSignInCode(services, body.email);
      return reply.status(204).send();
    },
  });

  router.post('/auth/session', {
    config: { isPublic: true },
    schema: { body: sessionRequestSchema, response: { 200: sessionSchema } },
    preHandler: createRateLimitHook(router, 'codeGuessesPerIp'),
    handler: async ({ body }) => {
      const isCodeValid = await consumeSignInCode(db, body.email, body.code);
      if (!isCodeValid)
        throw new ApiError(401, INVALID_CODE_MESSAGE, { code: INVALID_CODE_MESSAGE });
      return createSession(db, body.email);
    },
  });

  router.delete('/auth/session', {
    schema: { response: NO_CONTENT_RESPONSE },
    handler: async ({ sessionId }, reply) => {
      await db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
      return reply.status(204).send();
    },
  });

  router.post('/auth/role', {
    schema: { body: roleRequestSchema, response: { 200: userSchema } },
    handler: async ({ body, user }) => {
      const updatedUser = await queryOptionalRow<User>(
        db,
        'UPDATE users SET role = $2, display_name = $3 WHERE id = $1 AND coalesce(role, $2) = $2 RETURNING *',
        [user.id, body.role, body.display_name],
      );
      if (!updatedUser) throw new ApiError(409, 'This account already has another role.');
      return updatedUser;
    },
  });
}
