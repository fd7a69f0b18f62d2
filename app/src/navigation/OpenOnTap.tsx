import { pathOf } from '@incident/core/notifications/pushService';
import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { pushService } from '../device/push';

/** Opens what a tapped reminder is about. A tap waits until this is shown, so it survives starting and signing in. */
export function OpenOnTap() {
  const linkTo = useLinkTo();
  useEffect(() => pushService.onReceive((push) => linkTo(pathOf(push))), [linkTo]);
  return null;
}
