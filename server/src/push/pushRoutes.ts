import { pushTokenRequestSchema } from '@rowrose/contract';
import { NO_CONTENT_RESPONSE, type Router } from '../http/router.ts';
import type { Services } from '../services.ts';

export function registerPushRoutes(router: Router, { db }: Services): void {
  router.put('/push-token', {
    schema: { body: pushTokenRequestSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ body, sessionId }, reply) => {
      // A token moves to the session that registered it last, and a session has one token.
      await db.query(
        `WITH replaced AS (DELETE FROM push_tokens WHERE session_id = $2 AND token <> $1)
         INSERT INTO push_tokens (token, session_id) VALUES ($1, $2)
         ON CONFLICT (token) DO UPDATE SET session_id = $2`,
        [body.token, sessionId],
      );
      return reply.status(204).send();
    },
  });
}
