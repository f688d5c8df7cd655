<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#0A111D"
      media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#111C2E" />
    <meta
      name="description"
      content="A daily launch board for indie products, ranked only by upvotes." />
    <title>Sunup</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <div id="root">
      <div class="launch">
        <img src="../src/assets/mark.svg" alt="Sunup" width="96" height="96" />
        <noscript
          >The app needs JavaScript. <a href="/">The website</a> works without
          it.</noscript
        >
      </div>
    </div>
  </body>
</html>
