// On a phone, a screen that lies under another is out of reach. In a browser it is only hidden from
// screen readers, and the Tab key would still walk through it.
new MutationObserver((changes) => {
  for (const { target } of changes) {
    if (target instanceof HTMLElement) target.inert = target.ariaHidden === 'true';
  }
}).observe(document.body, { attributeFilter: ['aria-hidden'], subtree: true });
