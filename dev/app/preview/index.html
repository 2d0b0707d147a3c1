<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sidefoot preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        background: light-dark(#e2e8f0, #020617);
      }
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 32px;
        margin: 24px;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 64px);
        border: 8px solid light-dark(#0f172a, #475569);
        border-radius: 36px;
      }
      #controls {
        width: 360px;
        max-height: calc(100vh - 48px);
        overflow-y: auto;
      }
    </style>
  </head>
  <body>
    <iframe title="Sidefoot"></iframe>
    <aside id="controls" aria-label="Dev controls"></aside>
    <script type="module" src="./shell.tsx"></script>
  </body>
</html>
