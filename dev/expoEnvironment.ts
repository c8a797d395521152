/** Keeps the Expo CLI off the network and from opening windows. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  // Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require promise.withresolvers/auto`,
};
