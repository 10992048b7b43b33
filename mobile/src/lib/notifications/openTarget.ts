import { pushPayloadSchema } from '@tracker/core/social/inbox';
import { router, type Href } from 'expo-router';

/** Opens what a notification is about. A payload from another version of the app opens nothing. */
export function openTarget(payload: unknown) {
  const target = pushPayloadSchema.safeParse(payload).data;
  switch (target?.screen) {
    case 'home':
      return openTab('/');
    case 'friends':
      return openTab('/friends');
    case 'player':
      return target.id && router.navigate({ pathname: '/player/[id]', params: { id: target.id } });
    case 'food':
      return router.navigate('/food/search');
    case 'water':
      return router.navigate('/water');
    case 'habit':
      return router.navigate('/habits');
  }
}

/** From an inner screen, navigating alone would stack a second set of tabs on it. */
function openTab(tab: Href) {
  if (router.canDismiss()) router.dismissTo(tab);
  else router.navigate(tab);
}
