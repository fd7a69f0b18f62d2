export interface InviteLink {
  code: string;
  server: string;
}

export const inviteUrl = ({ code, server }: InviteLink) => `${server}/join?code=${code}`;

/** Opens the installed app, which a link to a self-hosted address cannot do. */
export const inviteAppUrl = ({ code, server }: InviteLink) =>
  `incidents://join?code=${code}&server=${encodeURIComponent(server)}`;

export function parseInviteUrl(text: string): InviteLink | undefined {
  const [, server, code] = /^(https?:\/\/\S+)\/join\?code=(\w+)$/.exec(text.trim()) ?? [];
  return server && code ? { server, code } : undefined;
}

export const isOnlyThisMachine = (url: string) =>
  /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])([:/]|$)/i.test(url);
