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
