/** Xihu District, Hangzhou. */
export const DEMO_LOCATION = { district: '330106', lat: 30.2741, lng: 120.1251 };
