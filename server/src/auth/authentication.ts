import { ApiError, type Role, type User } from '@rowrose/contract';
import type { Queryable } from '../db/pool.ts';
import type { Router } from '../http/router.ts';
import { resumeSession } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: User;
    sessionId: string;
  }

  interface FastifyContextConfig {
    isPublic?: boolean;
    requiredRole?: Role;
  }
}

const ROLE_REQUIRED_MESSAGES: Record<Role, string> = {
  grower: 'Only a grower can do this.',
  technician: 'Only a technician can do this.',
  org_manager: 'Only an organisation can do this.',
};

/** Requires a session on every route, unless its config sets `isPublic`. */
export function registerAuthentication(router: Router, db: Queryable): void {
  router.decorateRequest('user');
  router.decorateRequest('sessionId', '');
  router.addHook('onRequest', async (request) => {
    const { isPublic, requiredRole } = request.routeOptions.config;
    if (isPublic || request.is404) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await resumeSession(db, token));
    if (!session) throw new ApiError(401, 'Your session has ended. Sign in again.');
    if (requiredRole && session.user.role !== requiredRole)
      throw new ApiError(403, ROLE_REQUIRED_MESSAGES[requiredRole]);
    request.user = session.user;
    request.sessionId = session.sessionId;
  });
}
