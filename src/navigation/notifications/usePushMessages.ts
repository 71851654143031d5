import { useEffect, useEffectEvent } from 'react';
import type { PushListener } from '../../services/push.service';
import { useCurrentUser } from '../../store/hooks';
import { useServices } from '../../store/services';

/** Registers the signed-in user with the `PushService` while the caller is mounted. */
export function usePushMessages(onMessage: PushListener): void {
  const services = useServices();
  const userId = useCurrentUser().id;
  const handleMessage = useEffectEvent(onMessage);

  useEffect(() => {
    const pushService = services.dependencies.createPushService(services);
    const unsubscribe = pushService.onMessage(handleMessage);
    const unregister = pushService.register(userId);
    return () => {
      unregister();
      unsubscribe();
    };
  }, [services, userId]);
}
