@font-face {
  font-family: Jakarta;
  font-weight: 500;
  src: url('/medium.ttf');
}

@font-face {
  font-family: Jakarta;
  font-weight: 700;
  src: url('/bold.ttf');
}

:root {
  color-scheme: light dark;
  --canvas: light-dark(#f2f4f8, #111c2e);
  --card: light-dark(#fff, #1a2940);
  --line: light-dark(#dde3ec, #2e4160);
  --muted: light-dark(#566379, #a9b7cc);
  --link: light-dark(#935000, #ffc670);
  --accent: #ffb13d;
  --gutter: max(16px, 50vw - 220px);
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

body {
  background: var(--canvas);
  color: light-dark(#121b2b, #f3f6fb);
  font:
    500 0.875rem/1.43 Jakarta,
    sans-serif;
}

header {
  display: grid;
  gap: 8px;
  padding: 32px var(--gutter) 24px;
  background: light-dark(#111c2e, #0a111d);
  color: #a9b7cc;
}

h1 {
  color: #fff;
  font-size: 1.5rem;
  line-height: 1.25;
}

h2,
strong {
  font-size: 1rem;
}

.badge {
  color: var(--accent);
  font-weight: 700;
}

main,
ul,
form {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}

main {
  padding: 16px var(--gutter);
}

form,
.login {
  padding: 12px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--card);
}

.login {
  display: flex;
  gap: 12px;
  align-items: center;
  color: inherit;
  text-decoration: none;
}

.login:hover,
li:first-child .login {
  border-color: var(--accent);
  background: light-dark(#fff3de, #3a3020);
}

.monogram {
  display: grid;
  flex: 0 0 2.75rem;
  height: 2.75rem;
  place-items: center;
  border-radius: 50%;
  color: #fff;
  font-weight: 700;
}

small,
label {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
}

.entry {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

input,
button,
.cancel {
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  font: inherit;
}

input {
  flex: 1;
  width: 8rem;
  border: 1px solid var(--muted);
  background: var(--canvas);
  font-size: 1rem;
}

button {
  background: var(--accent);
  color: #241500;
  font-weight: 700;
  cursor: pointer;
}

.cancel {
  color: var(--link);
  font-weight: 700;
  text-align: center;
}
