AbortSignal.prototype.throwIfAborted ??= function (this: AbortSignal) {
  if (this.aborted) throw new DOMException('Aborted', 'AbortError');
};

function listenersTakeASignal(): boolean {
  let wasRead = false;
  const options = Object.defineProperty({}, 'signal', {get: () => void (wasRead = true)});
  new EventTarget().addEventListener('test', () => {}, options);
  return wasRead;
}

if (!listenersTakeASignal()) {
  const add = EventTarget.prototype.addEventListener;
  EventTarget.prototype.addEventListener = function (this: EventTarget | undefined, type, listener, options) {
    // Called by its bare name, it is the window's.
    const target = this ?? window;
    const signal = typeof options === 'object' ? options?.signal : undefined;
    if (signal?.aborted) return;
    add.call(target, type, listener, options);
    if (signal) add.call(signal, 'abort', () => target.removeEventListener(type, listener, options));
  };
}

export {};
