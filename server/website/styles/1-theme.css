@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400 500;
  font-display: swap;
  src: url('/app/fonts/PlusJakartaSans-Medium.woff2') format('woff2');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600 700;
  font-display: swap;
  src: url('/app/fonts/PlusJakartaSans-Bold.woff2') format('woff2');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 800;
  font-display: swap;
  src: url('/app/fonts/PlusJakartaSans-ExtraBold.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --chrome: #111c2e;
  --raised: #22334f;
  --on-chrome: #ffffff;
  --on-chrome-muted: #a9b7cc;
  --live: #5fd6a0;
  --canvas: #f2f4f8;
  --card: #ffffff;
  --line: #dde3ec;
  --field-line: #8391a7;
  --ink: #121b2b;
  --ink-muted: #566379;
  --accent: #ffb13d;
  --on-accent: #241500;
  --accent-ink: #935000;
  --accent-soft: #fff3de;
  --positive: #0b7a4b;
  --danger: #c2302b;
  --shadow: 0 1px 2px rgb(17 28 46 / 8%);
  --card-radius: 14px;
  --control-radius: 12px;
  --chip-radius: 6px;
  --target: 2.75rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --chrome: #0a111d;
    --canvas: #111c2e;
    --card: #1a2940;
    --line: #2e4160;
    --field-line: #64789a;
    --ink: #f3f6fb;
    --ink-muted: #a9b7cc;
    --accent-ink: #ffc670;
    --accent-soft: #3a3020;
    --positive: #5fd6a0;
    --danger: #ff8a80;
  }
}

/* Parts placed on navy take their colours from it. */
.chrome {
  --card: var(--raised);
  --line: var(--raised);
  --ink: var(--on-chrome);
  --ink-muted: var(--on-chrome-muted);
  --accent-ink: var(--accent);
  background: var(--chrome);
  color: var(--ink);
}
