/* The app's design tokens and type scale, for every web page. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('Inter-Regular.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('Inter-SemiBold.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('Inter-Bold.woff2');
}

:root {
  --primary: #0761e0;
  --primary-fill: #0761e0;
  --primary-tint: #eaf2fe;
  --on-primary: #ffffff;
  --background: #fcfcfc;
  --surface: #ffffff;
  --text: #1c1c1c;
  --text-muted: #66666c;
  --border: #e5e5e5;
  --success: #137a26;
  --danger: #d2281e;
  --street-sign: #0b3f91;
  --map-land: #eff0eb;
  --map-park: #d3ebcd;
  --map-street: #ffffff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #5aa7ff;
    --primary-fill: #0a6cf0;
    --primary-tint: #16304f;
    --background: #1c1c1e;
    --surface: #2c2c2e;
    --text: #ffffff;
    --text-muted: #aeaeb4;
    --border: #3e3e41;
    --success: #4cd964;
    --danger: #ff7a70;
    --map-land: #26282b;
    --map-park: #22392a;
    --map-street: #3a3d42;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 36rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 12px 20px 20px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 54px;
}
main {
  flex: 1;
}
footer {
  margin-top: 24px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}
h1 {
  margin: 24px 0 8px;
  font-size: 1.875rem;
  letter-spacing: -0.025em;
  line-height: 1.2;
}
h2 {
  margin: 28px 0 6px;
  font-size: 1.25rem;
  font-weight: 600;
  letter-spacing: -0.01em;
}
ul {
  display: grid;
  gap: 6px;
  padding-left: 20px;
}
a,
li::marker {
  color: var(--primary);
}
strong {
  color: var(--text);
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  font-size: 1.25rem;
  font-weight: 700;
}
.lead {
  color: var(--text-muted);
}
.button {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  margin-top: 16px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary-fill);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
}
a:active,
button:active {
  opacity: 0.75;
}
.languages {
  display: flex;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.languages a {
  padding: 12px 16px;
  border-radius: 8px;
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.languages a[aria-current='true'] {
  background: var(--primary-tint);
  color: var(--primary);
}
.pages {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  border-top: 1px solid var(--border);
}
.pages a {
  padding: 14px 7px;
  font-weight: 600;
  text-decoration: none;
}
