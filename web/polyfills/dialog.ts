// Safari before 15.4 takes <dialog> for an unknown element. global.css already lays an open one over the whole page.
if (!window.HTMLDialogElement) {
  const isDialog = (element?: Element): boolean => element?.localName === 'dialog';
  Object.assign(window, {HTMLDialogElement: {[Symbol.hasInstance]: isDialog}});
  const setOpen = (dialog: Element, open: boolean): void => void dialog.toggleAttribute('open', open);
  Object.defineProperties(HTMLUnknownElement.prototype, {
    open: {
      get(this: Element) {
        return this.hasAttribute('open');
      },
      set(this: Element, open: boolean) {
        setOpen(this, open);
      },
    },
    showModal: {
      value(this: Element) {
        setOpen(this, true);
      },
    },
    close: {
      value(this: Element) {
        setOpen(this, false);
      },
    },
  });
}

export {};
