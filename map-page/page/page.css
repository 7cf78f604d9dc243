@font-face {
  font-family: JakartaText;
  src: url('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');
}

@font-face {
  font-family: JakartaStrong;
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
}

body {
  margin: 0;
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#map,
#marker-buttons {
  position: fixed;
  inset: 0;
  overflow: clip;
}

/* Past the map's edges, the Arctic sea goes on to the north and Antarctica to the south. */
#map.drawn {
  background: linear-gradient(var(--water) 50%, var(--land) 50%);
}

canvas {
  position: absolute;
  touch-action: none;
  outline-offset: -2px;
}

#marker-buttons {
  pointer-events: none;
}

#marker-buttons button {
  position: absolute;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  transform: translate(-50%, -50%);
}

.maplibregl-ctrl-scale {
  position: absolute;
  top: calc(var(--top-inset) + 2px);
  left: 16px;
  border-bottom: 1.5px solid;
  background: var(--land);
  text-indent: 2px;
  font: 10px/16px JakartaText;
  white-space: nowrap;
  pointer-events: none;
}

body:not(.close-up) .maplibregl-ctrl-scale {
  display: none;
}
