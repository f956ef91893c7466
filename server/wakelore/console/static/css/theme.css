@font-face {
  font-family: Figtree;
  font-weight: 400;
  src: url("../fonts/figtree-400.woff2");
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url("../fonts/figtree-600.woff2");
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url("../fonts/fraunces-600.woff2");
}

:root {
  color-scheme: light dark;
  --background: light-dark(#fbf7f1, #0f1226);
  --surface: light-dark(#ffffff, #191d38);
  --surface-variant: light-dark(#f2ebe0, #252a4d);
  --outline: light-dark(#e2d9ca, #353b63);
  --text: light-dark(#1c1b2e, #f3f0fa);
  --text-muted: light-dark(#5b5a70, #aeb2d3);
  --primary: light-dark(#a8480b, #ffb86b);
  --on-primary: light-dark(#ffffff, #3a1f00);
  --primary-container: light-dark(#ffe2c4, #4a3320);
  --secondary: light-dark(#4a47a3, #c0bcff);
  --secondary-container: light-dark(#e5e2ff, #343a6b);
  --success: light-dark(#1b6b4d, #7fddb8);
  --success-container: color-mix(in srgb, var(--success) 14%, var(--surface));
  --error: light-dark(#b3261e, #ffb4ab);
  --error-container: light-dark(#ffe0dc, #4d1f26);
  --lesson-card: #fbf3e6;
  --display-font: Fraunces, Georgia, serif;
  --code-font: ui-monospace, Menlo, Consolas, monospace;
}

.tile-languages {
  background: #c2562f;
}
.tile-code {
  background: #3f63c8;
}
.tile-science {
  background: #1f8270;
}
.tile-history {
  background: #96662a;
}
.tile-maths {
  background: #7551c4;
}
.tile-business {
  background: #2a7796;
}
.tile-arts {
  background: #b8447a;
}
.tile-geography {
  background: #4c7f2e;
}
.tile-rain {
  background: linear-gradient(160deg, #3f6ac8, #22346e);
}
.tile-forest {
  background: linear-gradient(160deg, #2f8465, #17463a);
}
.tile-fireplace {
  background: linear-gradient(160deg, #cf5f2e, #70252e);
}
.tile-ocean {
  background: linear-gradient(160deg, #2589a8, #16456a);
}
.tile-fan {
  background: linear-gradient(160deg, #6d70b8, #35376e);
}
.tile-air-conditioner {
  background: linear-gradient(160deg, #4d88ad, #2a4868);
}
.tile-brown-noise {
  background: linear-gradient(160deg, #96663f, #4d3228);
}
.tile-white-noise {
  background: linear-gradient(160deg, #7f819e, #424463);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2 {
  font-family: var(--display-font);
  font-weight: 600;
  line-height: 1.2;
}
h1 {
  font-size: 2rem;
}
h2 {
  font-size: 1.3rem;
}
strong,
th {
  font-weight: 600;
}
a {
  color: var(--primary);
}
code {
  color: var(--text-muted);
  font: 0.875rem var(--code-font);
}
:focus-visible {
  outline: 3px solid var(--secondary);
  outline-offset: 2px;
}
.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 400;
}
.icon {
  width: 1.375rem;
  height: 1.375rem;
  flex: none;
  fill: currentColor;
}
