/* On a wide window the preview keeps a phone's width. Add ?tablet to the address to lift that. */
:root {
  color-scheme: light dark;
}

#root {
  overflow: clip;
}

@media (min-width: 500px) {
  .phone {
    background: light-dark(#dce1de, #050809);
  }

  .phone #root {
    max-width: 412px;
    margin: 0 auto;
    box-shadow: 0 0 0 1px #8884;
  }
}

/* An SVG that is captured into an image cannot use the page's fonts, and would fall back to serif. */
svg [font-family='PlusJakartaSans_400Regular'] {
  font-family: PlusJakartaSans_400Regular, sans-serif;
}

svg [font-family='PlusJakartaSans_600SemiBold'] {
  font-family: PlusJakartaSans_600SemiBold, sans-serif;
}

/* A phone's text input has no focus ring and no intrinsic width. */
input {
  min-width: 0;
  outline: none;
}

.copied-link {
  position: fixed;
  inset: auto 16px 72px;
  max-width: 356px;
  margin: 0 auto;
  padding: 12px;
  border-radius: 12px;
  background: light-dark(#14201f, #eaf0ee);
  color: light-dark(#eaf0ee, #14201f);
  font:
    14px PlusJakartaSans_400Regular,
    sans-serif;
  overflow-wrap: anywhere;
  pointer-events: none;
}
