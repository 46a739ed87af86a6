<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFE3C3" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#2D1B0E" media="(prefers-color-scheme: dark)" />
    <title>Self Care Routine Planner</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        color-scheme: light dark;
        -webkit-tap-highlight-color: transparent;
        background: #ffe3c3 url('/mark.png') center / 160px no-repeat;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid #8a5200;
      }
      :is(h1, h2):focus {
        outline: none;
      }
      @media (forced-colors: active) {
        #root [role$='group'] [aria-checked='true'] {
          border: 4px solid Highlight;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #2d1b0e;
        }
        :where(:focus-visible) {
          outline-color: #f7ba53;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Self Care Routine Planner needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
