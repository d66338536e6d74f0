import type { Unsubscribe } from '~/services/subscription';

export function toUnsubscribe(subscription: { remove(): void }): Unsubscribe {
  return () => subscription.remove();
}
