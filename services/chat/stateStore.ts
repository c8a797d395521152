/** The shape that React's `useSyncExternalStore` reads. */
export interface ReadableStore<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}

interface StateStore<State> extends ReadableStore<State> {
  setState: (state: State) => void;
}

export function createStateStore<State>(initialState: State): StateStore<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
