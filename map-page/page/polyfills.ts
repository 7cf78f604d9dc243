/**
 * Adds what MapLibre uses and Chrome 90 lacks. The function's source also runs in MapLibre's worker,
 * so it must refer to nothing outside itself.
 */
export function installPolyfills(): void {
  Object.hasOwn ??= (object, key) => Object.prototype.hasOwnProperty.call(object, key);
  if ('at' in Array.prototype) return;
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(Array.prototype, 'at', {
    value(this: unknown[], index: number) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

installPolyfills();
