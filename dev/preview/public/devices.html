<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fandeck preview</title>
    <link rel="icon" href="/assets/assets/images/icon.png" />
    <style>
      :root {
        color-scheme: light dark;
        background: light-dark(#dcdce0, #2a2a2e);
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      select {
        position: fixed;
        top: 16px;
        left: 16px;
        padding: 8px 12px;
        border: 0;
        border-radius: 18px;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        position: fixed;
        top: 50%;
        left: 50%;
        translate: -50% -50%;
        border: 0;
        border-radius: 36px;
        box-shadow:
          0 0 0 8px #000,
          0 24px 64px #0005;
      }
    </style>
  </head>
  <body>
    <select aria-label="Device">
      <option data-width="390" data-height="844">Phone</option>
      <option data-width="320" data-height="568">Small phone</option>
      <option data-width="844" data-height="390">Landscape</option>
      <option data-width="1180" data-height="820">Tablet</option>
      <option data-width="1108" data-height="720" data-query="?hinge=vertical">Dual screen</option>
    </select>
    <iframe title="Fandeck"></iframe>
    <script>
      const MAX_PHONE_WIDTH = 600;
      const MARGIN = { horizontal: 320, vertical: 40 };
      const select = document.querySelector('select');
      const frame = document.querySelector('iframe');

      function updateFrame() {
        const { width, height, query = location.search } = select.selectedOptions[0].dataset;
        const source = `/preview.html${query}`;
        if (frame.getAttribute('src') !== source) frame.src = source;
        Object.assign(frame, { width, height });
        frame.style.scale = Math.min(
          1,
          (innerWidth - MARGIN.horizontal) / width,
          (innerHeight - MARGIN.vertical) / height
        );
      }

      select.addEventListener('change', updateFrame);
      addEventListener('resize', updateFrame);
      if (innerWidth <= MAX_PHONE_WIDTH) location.replace(`/preview.html${location.search}`);
      else updateFrame();
    </script>
  </body>
</html>
