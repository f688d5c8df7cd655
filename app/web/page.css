/* The page around the app, which shows before any script has run. */
html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #111c2e;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #0a111d;
  }
}

#root {
  display: flex;
}

/* One shade that stands out by 3:1 on both the navy chrome and white cards. */
:focus-visible {
  outline: 2px solid #c97400;
  outline-offset: -2px;
}

input {
  text-overflow: ellipsis;
}

.launch {
  display: grid;
  justify-items: center;
  gap: 16px;
  margin: auto;
  color: #fff;
  font-family: system-ui, sans-serif;
}

.launch a {
  color: inherit;
}

/* A switch's unseen input reaches beyond its track, to fit a thumb. */
input[role='switch'] {
  top: calc(50% - 22px);
  height: 44px;
}
