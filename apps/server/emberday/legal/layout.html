<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>$title · Emberday</title>
    <style>
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 1.5rem 1.25rem 4rem;
        font: 1rem/1.6 system-ui, sans-serif;
      }
      h2 {
        margin-top: 2rem;
        font-size: 1.2rem;
      }
      li + li {
        margin-top: 0.5rem;
      }
    </style>
  </head>
  <body>
    <h1>$title</h1>
    $content
  </body>
</html>
