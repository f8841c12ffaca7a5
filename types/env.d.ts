/** react-native-dotenv inlines these values into index.js, and into no other file. */
declare module '@env' {
  export const FIREBASE_API_KEY: string | undefined;
  export const FIREBASE_APP_ID: string | undefined;
  export const FIREBASE_PROJECT_ID: string | undefined;
}
