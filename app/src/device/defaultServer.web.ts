export const defaultServerUrl: string = window.location.origin;
