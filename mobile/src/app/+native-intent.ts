/** Google's answer comes as a link. The sign-in that waits for it reads it, not the router. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  path.includes('/oauthredirect') ? null : path;
