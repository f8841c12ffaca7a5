/** Seoul. The app and the server must name the same region. */
export const FUNCTIONS_REGION = 'asia-northeast3';
