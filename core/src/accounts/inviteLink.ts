export interface InviteLink {
  code: string;
  server: string;
}

/** Opens the installed app, which a link to a self-hosted address cannot do. */
export const inviteAppUrl = ({ code, server }: InviteLink) =>
  `incidents://join?code=${code}&server=${encodeURIComponent(server)}`;

export function parseInviteUrl(text: string): InviteLink | undefined {
  const [, server, code] = /^(https?:\/\/\S+)\/join\?code=(\w+)$/.exec(text.trim()) ?? [];
  return server && code ? { server, code } : undefined;
}
