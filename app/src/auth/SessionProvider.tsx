import type { Api, Session, User } from '@rowrose/contract';
import { onlineManager } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { deleteCache } from '../api/cachePersister';
import { useServices, type AppServices } from '../services';
import { useForegroundEffect } from '../utils/useForegroundEffect';
import { useRequiredContext } from '../utils/useRequiredContext';
import { readSession, recordEndedToken, revokeEndedTokens, writeSession } from './sessionStorage';

interface SessionActions {
  startSession: (session: Session) => void;
  updateUser: (user: User) => void;
  /** Deletes the account's cache and export files from the phone. Its operation queue stays. */
  signOut: () => void;
}

const SessionContext = createContext<Session | null>(null);
const SessionActionsContext = createContext<SessionActions | null>(null);
const ApiContext = createContext<Api | null>(null);

async function cleanUpSession(services: AppServices, { token, user }: Session): Promise<void> {
  await recordEndedToken(services.device.secrets, token);
  await deleteCache(user.id);
  services.device.exportFiles.deleteAllFiles();
  await revokeEndedTokens(services);
}

function useTokenRevocation(services: AppServices): void {
  useForegroundEffect(() => void revokeEndedTokens(services));
  useEffect(() => {
    void revokeEndedTokens(services);
    return onlineManager.subscribe(() => void revokeEndedTokens(services));
  }, [services]);
}

/** Renders nothing until the stored session has been read. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [session, setSession] = useState<Session | null>();
  const previousSessionRef = useRef<Session | null>(null);
  const token = session?.token ?? null;
  useTokenRevocation(services);

  useEffect(() => {
    void readSession(services.device.secrets).then(setSession);
  }, [services]);

  // In an effect, so that the cache is deleted after its provider has unmounted and stopped writing.
  useEffect(() => {
    if (session === undefined) return;
    void writeSession(services.device.secrets, session);
    if (!session && previousSessionRef.current)
      void cleanUpSession(services, previousSessionRef.current);
    previousSessionRef.current = session;
  }, [services, session]);

  const api = useMemo(() => services.createApi(token), [services, token]);
  // Bound to `token`, so that a late response from an ended session cannot affect the next one.
  const actions = useMemo<SessionActions>(
    () => ({
      startSession: setSession,
      updateUser: (user) =>
        setSession((current) => (current?.token === token ? { ...current, user } : current)),
      signOut: () => setSession((current) => (current?.token === token ? null : current)),
    }),
    [token],
  );

  if (session === undefined) return null;
  return (
    <SessionContext value={session}>
      <SessionActionsContext value={actions}>
        <ApiContext value={api}>{children}</ApiContext>
      </SessionActionsContext>
    </SessionContext>
  );
}

export function useSession(): Session | null {
  return useContext(SessionContext);
}

export function useUser(): User {
  return useRequiredContext(SessionContext).user;
}

export function useSessionActions(): SessionActions {
  return useRequiredContext(SessionActionsContext);
}

export function useApi(): Api {
  return useRequiredContext(ApiContext);
}
