import { BackHandler } from 'react-native';

// A browser has no BackHandler, so the Escape key stands in for Android's Back button.

const handlers = new Set<() => boolean | null | undefined>();

Object.assign(BackHandler, {
  addEventListener(_eventName: string, handler: () => boolean) {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  },
});

document.addEventListener('keyup', ({ key }) => {
  if (key === 'Escape') [...handlers].reverse().some((handler) => handler());
});
