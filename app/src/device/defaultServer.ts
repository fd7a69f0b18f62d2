export const defaultServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
