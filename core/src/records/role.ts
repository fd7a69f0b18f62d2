export const roles = ['reporter', 'supervisor', 'coordinator', 'admin'] as const;
export type Role = (typeof roles)[number];
