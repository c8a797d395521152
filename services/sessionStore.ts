import type { Role, User } from '@jianglin/contract';
import { createConnection, type Connection } from './connection';
import { createId } from './createId';
import type { Ports } from './ports';

const TOKEN_KEY = 'session-token';
const SESSION_FILE_NAME = 'session.json';
/** Holds the id of the user to whom the other files belong. */
const OWNER_FILE_NAME = 'owner.txt';
/**
 * The files that outlive an expired session until their owner signs in again: input that the
 * server does not have. Whatever came from the server is deleted at once.
 */
const UNSENT_INPUT_FILE_NAMES = /^owner\.txt$|draft|outbox|idempotency-keys|\.jpg$/;

export interface Session {
  token: string;
  /** The last known user, so that the app can start offline. */
  user: User;
  preferredRole: Role | null;
  pushToken: string;
}

export interface SessionState {
  session: Session | null;
  connection: Connection;
  /** The server rejected the previous session's token. */
  hasExpired: boolean;
}

export interface SessionStore {
  /** Null until the stored session has been read. */
  getState: () => SessionState | null;
  subscribe: (listener: () => void) => () => void;
  loadSession: () => Promise<void>;
  startSession: (credentials: Pick<Session, 'token' | 'user'>) => Promise<void>;
  updateSession: (changes: Partial<Pick<Session, 'user' | 'preferredRole'>>) => void;
  /** Deletes the token, the cache, drafts and photos from the device. */
  endSession: () => Promise<void>;
}

async function readSession({ secrets, files }: Ports): Promise<Session | null> {
  // The iOS keychain outlives an uninstall and the file does not, so a session needs both.
  const [token, json] = await Promise.all([
    secrets.readSecret(TOKEN_KEY),
    files.readText(SESSION_FILE_NAME),
  ]);
  return token && json ? { ...JSON.parse(json), token } : null;
}

function serializeSession({ user, preferredRole, pushToken }: Session): string {
  return JSON.stringify({ user, preferredRole, pushToken });
}

export async function writeSession({ secrets, files }: Ports, session: Session): Promise<void> {
  await files.writeText(OWNER_FILE_NAME, session.user.id);
  await files.writeText(SESSION_FILE_NAME, serializeSession(session));
  await secrets.writeSecret(TOKEN_KEY, session.token);
}

export function createSessionStore(ports: Ports): SessionStore {
  const listeners = new Set<() => void>();
  let state: SessionState | null = null;

  function setState(nextState: SessionState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function openConnection(session: Session | null, hasExpired = false): void {
    const connection = createConnection(ports, session?.token ?? null, () => {
      // A late 401 from an earlier session must not end the current one.
      if (session && state?.connection === connection) void closeSession(true);
    });
    setState({ session, connection, hasExpired });
  }

  async function closeSession(hasExpired: boolean): Promise<void> {
    const pendingWrites = state?.connection.userFiles.close();
    openConnection(null, hasExpired);
    await pendingWrites;
    await Promise.all([
      ports.secrets.deleteSecret(TOKEN_KEY),
      ports.files.deleteAllFiles(hasExpired ? UNSENT_INPUT_FILE_NAMES : undefined),
    ]);
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async loadSession() {
      // An unreadable keystore leads to sign-in, which overwrites it.
      openConnection(await readSession(ports).catch(() => null));
    },
    async startSession({ token, user }) {
      const session = { token, user, preferredRole: null, pushToken: createId() };
      const isSameUser = (await ports.files.readText(OWNER_FILE_NAME)) === user.id;
      await ports.files.deleteAllFiles(isSameUser ? UNSENT_INPUT_FILE_NAMES : undefined);
      await writeSession(ports, session);
      await state?.connection.userFiles.close();
      openConnection(session);
    },
    updateSession(changes) {
      if (!state?.session) return;
      const session = { ...state.session, ...changes };
      void state.connection.userFiles.writeText(SESSION_FILE_NAME, serializeSession(session));
      setState({ ...state, session });
    },
    endSession: () => closeSession(false),
  };
}
